import type * as v from 'valibot';
import { contract, type Contract, type EndpointName } from './contract';
import { hasJsonBody, listPathParameters, PATH_PARAMETER_PATTERN, type Endpoint } from './endpoint';
import { ApiError, NetworkError, type ErrorBody } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export interface ClientOptions {
  baseUrl: string;
  getToken?: () => string | null;
  /** Called with the token that the server answered with 401. */
  onTokenRejected?: (token: string) => void;
  fetch?: FetchFunction;
}

export interface RequestOptions {
  /** The body of an `upload` endpoint. */
  file?: Blob | ArrayBuffer | Uint8Array<ArrayBuffer>;
  timeoutMs?: number;
  /** Replaces the client's transport for this request, for example to report upload progress. */
  fetch?: FetchFunction;
}

export type ApiInput<Name extends EndpointName> = v.InferInput<Contract[Name]['input']>;

export type ApiOutput<Name extends EndpointName> = Contract[Name] extends { download: string }
  ? ArrayBuffer
  : Contract[Name] extends { output: infer Output extends v.GenericSchema }
    ? v.InferOutput<Output>
    : undefined;

/** One method per endpoint. The input is optional where it has no required field. */
export type ApiClient = {
  [Name in EndpointName]: object extends ApiInput<Name>
    ? (input?: ApiInput<Name>, options?: RequestOptions) => Promise<ApiOutput<Name>>
    : (input: ApiInput<Name>, options?: RequestOptions) => Promise<ApiOutput<Name>>;
};

type InputFields = Record<string, unknown>;

interface EncodedRequest {
  path: string;
  headers: Record<string, string>;
  body?: RequestOptions['file'] | string;
}

export function encodeRequest(
  endpoint: Endpoint,
  input: InputFields,
  file: RequestOptions['file'],
): EncodedRequest {
  const path = endpoint.path.replace(PATH_PARAMETER_PATTERN, (_segment, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const pathParameters = listPathParameters(endpoint);
  const fields = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !pathParameters.includes(name),
  );
  if (hasJsonBody(endpoint)) {
    const body = JSON.stringify(Object.fromEntries(fields));
    return { path, headers: { 'Content-Type': 'application/json' }, body };
  }

  const query = new URLSearchParams();
  for (const [name, value] of fields) query.append(name, String(value));
  return {
    path: fields.length > 0 ? `${path}?${query.toString()}` : path,
    headers: endpoint.upload ? { 'Content-Type': 'application/octet-stream' } : {},
    body: file,
  };
}

async function decodeResponse(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { error } = (await response.json()) as ErrorBody;
    throw new ApiError(error.code, error.message, response.status);
  }
  if (endpoint.download) return response.arrayBuffer();
  return endpoint.output ? response.json() : undefined;
}

async function sendRequest(
  client: ClientOptions,
  endpoint: Endpoint,
  input: InputFields = {},
  options: RequestOptions = {},
): Promise<unknown> {
  const { path, headers, body } = encodeRequest(endpoint, input, options.file);
  const token = client.getToken?.();
  if (token) headers.Authorization = `Bearer ${token}`;

  const fetchResponse = options.fetch ?? client.fetch ?? fetch;
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  try {
    const init = { method: endpoint.method, headers, body, signal: controller.signal };
    return await decodeResponse(endpoint, await fetchResponse(client.baseUrl + path, init));
  } catch (error) {
    if (error instanceof ApiError) {
      if (token && error.code === 'unauthorized') client.onTokenRejected?.(token);
      throw error;
    }
    // Includes a response that is not the API's, such as a proxy's HTML error page.
    throw new NetworkError(`${endpoint.method} ${endpoint.path} received no API response`, {
      cause: error,
    });
  } finally {
    clearTimeout(timeout);
  }
}

/** Each method rejects with an `ApiError` or a `NetworkError`. */
export function createApiClient(clientOptions: ClientOptions): ApiClient {
  const methods = Object.entries<Endpoint>(contract).map(([name, endpoint]) => [
    name,
    (input?: InputFields, options?: RequestOptions) =>
      sendRequest(clientOptions, endpoint, input, options),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

/** `api[name](input)` for a generic `name`, which TypeScript cannot correlate with its input. */
export function callEndpoint<Name extends EndpointName>(
  api: ApiClient,
  name: Name,
  input: ApiInput<Name>,
  options?: RequestOptions,
): Promise<ApiOutput<Name>> {
  const method = api[name] as (input: unknown, options?: RequestOptions) => Promise<unknown>;
  return method(input, options) as Promise<ApiOutput<Name>>;
}
