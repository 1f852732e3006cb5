import { promisify } from 'node:util';
import { hasJsonBody, type Endpoint } from '@reading-habit/core/endpoint';
import { ApiError } from '@reading-habit/core/errors';
import { DEFAULT_MAX_BODY_BYTES } from '@reading-habit/core/limits';
import express, { type Request, type Response } from 'express';
import * as v from 'valibot';

// A validation message quotes the received value, which can be as large as the body.
const MAX_MESSAGE_LENGTH = 300;

interface RequestInput {
  input: object;
  file?: Buffer;
}

/** Throws `invalid_input` with a message that names the first invalid field. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const reason = issue.input === undefined ? 'Required field is missing' : issue.message;
  const message = `${v.getDotPath(issue) ?? 'input'}: ${reason}`;
  throw new ApiError('invalid_input', message.slice(0, MAX_MESSAGE_LENGTH));
}

export function createInputReader(
  endpoint: Endpoint,
): (request: Request, response: Response) => Promise<RequestInput> {
  // The endpoint decides how to parse. Trusting Content-Type would silently drop a mislabelled body.
  const options = { limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES, type: () => true };
  const readBody = promisify(endpoint.upload ? express.raw(options) : express.json(options));

  return async (request, response) => {
    if (endpoint.method !== 'GET') await readBody(request, response);
    const fields: object | undefined = hasJsonBody(endpoint) ? request.body : request.query;
    if (Array.isArray(fields)) {
      throw new ApiError('invalid_input', 'The request body must be a JSON object, not an array');
    }
    const input = parseInput(endpoint.input, { ...fields, ...request.params });
    return { input, file: endpoint.upload ? (request.body ?? Buffer.alloc(0)) : undefined };
  };
}
