import type * as v from 'valibot';
import type { ErrorCode } from './errors';
import type { RateLimitName } from './limits';

/** `guest` admits everyone, `reader` any signed-in account, and a role only that role. */
export type AccessLevel = 'guest' | 'reader' | 'editor' | 'moderator';

/** The one description of an endpoint. Routing, validation, the client and OpenAPI read it. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is filled from the input field of that name. */
  path: string;
  access: AccessLevel;
  /** Path parameters together with the query or JSON body fields. */
  input: v.GenericSchema<object, object> & { entries: v.ObjectEntries };
  /** The JSON response. Without `output` or `download`, the response has no body. */
  output?: v.GenericSchema;
  /** The request body is a file's bytes, and the input fields are sent in the query string. */
  upload?: true;
  /** The response body is a file of this media type. */
  download?: string;
  /** Defaults to `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Defaults to 200, or to 204 for a response with no body. */
  status?: 201 | 202;
  /** Defaults to `read` for GET, and to `write` otherwise. */
  rateLimit?: RateLimitName;
  /** Codes that the handler throws. `listErrorCodes` adds those of the HTTP layer. */
  errors?: ErrorCode[];
}

export type Endpoints = Record<string, Endpoint>;

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

export function listPathParameters(endpoint: Endpoint): string[] {
  const segments = endpoint.path.match(PATH_PARAMETER_PATTERN) ?? [];
  return segments.map((segment) => segment.slice(1));
}

export function hasJsonBody(endpoint: Endpoint): boolean {
  return endpoint.method !== 'GET' && !endpoint.upload;
}

export function getSuccessStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.output || endpoint.download ? 200 : 204);
}

export function getRateLimitName(endpoint: Endpoint): RateLimitName {
  return endpoint.rateLimit ?? (endpoint.method === 'GET' ? 'read' : 'write');
}

export function listErrorCodes(endpoint: Endpoint): ErrorCode[] {
  const codes: ErrorCode[] = ['invalid_input', 'unauthorized', 'rate_limited'];
  if (endpoint.method !== 'GET') codes.push('payload_too_large', 'unsupported_media_type');
  if (endpoint.access !== 'guest' && endpoint.access !== 'reader') codes.push('forbidden');
  return [...codes, ...(endpoint.errors ?? []), 'database_unavailable', 'storage_unavailable'];
}
