import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { emptyInputSchema } from '../schemas';

export const legalEndpoints = {
  getOperator: {
    summary: "Get the contact address of this server's operator",
    method: 'GET',
    path: '/operator',
    access: 'guest',
    input: emptyInputSchema,
    output: v.object({ contactEmail: v.nullable(v.string()) }),
  },
} satisfies Endpoints;
