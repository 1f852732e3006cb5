import { contract } from '@reading-habit/core/contract';
import {
  getSuccessStatus,
  hasJsonBody,
  listErrorCodes,
  listPathParameters,
  PATH_PARAMETER_PATTERN,
  type Endpoint,
} from '@reading-habit/core/endpoint';
import { ERROR_STATUS } from '@reading-habit/core/errors';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

type JsonObject = Record<string, unknown>;

function convertSchema(schema: v.GenericSchema): JsonSchema {
  // Actions such as trim and check have no JSON Schema equivalent.
  return toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
}

function describeJsonContent(schema: v.GenericSchema): JsonObject {
  return { 'application/json': { schema: convertSchema(schema) } };
}

function describeParameters(endpoint: Endpoint): JsonObject[] {
  const pathParameters = listPathParameters(endpoint);
  return Object.entries(endpoint.input.entries)
    .filter(([name]) => pathParameters.includes(name) || !hasJsonBody(endpoint))
    .map(([name, schema]) => ({
      name,
      in: pathParameters.includes(name) ? 'path' : 'query',
      required: !v.is(schema, undefined),
      schema: convertSchema(schema),
    }));
}

function describeRequestBody(endpoint: Endpoint): JsonObject | undefined {
  if (endpoint.upload) return { required: true, content: { 'application/octet-stream': {} } };
  const pathParameters = listPathParameters(endpoint);
  const fields = Object.entries(endpoint.input.entries).filter(
    ([name]) => !pathParameters.includes(name),
  );
  if (!hasJsonBody(endpoint) || fields.length === 0) return undefined;
  return { content: describeJsonContent(v.object(Object.fromEntries(fields))) };
}

function describeSuccessContent(endpoint: Endpoint): JsonObject | undefined {
  if (endpoint.download) return { [endpoint.download]: {} };
  return endpoint.output && describeJsonContent(endpoint.output);
}

function describeResponses(endpoint: Endpoint): JsonObject {
  const content = describeSuccessContent(endpoint);
  const responses: JsonObject = {
    [getSuccessStatus(endpoint)]: { description: 'Success', content },
  };
  const errorCodes = listErrorCodes(endpoint);
  for (const status of new Set(errorCodes.map((code) => ERROR_STATUS[code]))) {
    const codes = errorCodes.filter((code) => ERROR_STATUS[code] === status);
    const error = v.object({ code: v.picklist(codes), message: v.string() });
    responses[status] = {
      description: codes.join(', '),
      content: describeJsonContent(v.object({ error })),
    };
  }
  return responses;
}

function buildOpenApiDocument(): JsonObject {
  const paths: Record<string, JsonObject> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(contract)) {
    const pathItem = (paths[endpoint.path.replace(PATH_PARAMETER_PATTERN, '{$1}')] ??= {});
    pathItem[endpoint.method.toLowerCase()] = {
      operationId,
      summary: endpoint.summary,
      description: `Access level: ${endpoint.access}.`,
      security: endpoint.access === 'guest' ? [{}, { bearerToken: [] }] : [{ bearerToken: [] }],
      parameters: describeParameters(endpoint),
      requestBody: describeRequestBody(endpoint),
      responses: describeResponses(endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Reading Habit Social', version: '1' },
    paths,
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
  };
}

let cachedJson: Buffer | undefined;

export function getOpenApiJson(): Buffer {
  return (cachedJson ??= Buffer.from(JSON.stringify(buildOpenApiDocument())));
}
