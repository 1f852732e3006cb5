import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { emptyInputSchema } from '../schemas';

export const systemEndpoints = {
  getHealth: {
    summary: 'Check that the server is ready and its database answers',
    method: 'GET',
    path: '/health',
    access: 'guest',
    input: emptyInputSchema,
    output: v.object({ status: v.literal('ok') }),
  },
  getOpenApiDocument: {
    summary: 'Describe this API in OpenAPI 3.1',
    method: 'GET',
    path: '/openapi.json',
    access: 'guest',
    input: emptyInputSchema,
    download: 'application/json',
  },
} satisfies Endpoints;
