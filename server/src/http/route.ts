import { pipeline } from 'node:stream/promises';
import { contract, type EndpointName } from '@reading-habit/core/contract';
import {
  getRateLimitName,
  getSuccessStatus,
  type AccessLevel,
  type Endpoint,
} from '@reading-habit/core/endpoint';
import { ApiError } from '@reading-habit/core/errors';
import type { Request, RequestHandler, Response } from 'express';
import { authenticateToken, type Viewer } from '../auth/sessions';
import type { Context } from '../context';
import { isForeignKeyViolation } from '../db/errors';
import { handlers } from '../handlers';
import { getClientAddress } from './clientAddress';
import type { FileResponse } from './handler';
import { createInputReader } from './input';

type UntypedHandler = (context: Context, request: object) => Promise<unknown>;

async function authenticateRequest(context: Context, request: Request): Promise<Viewer | null> {
  const { authorization } = request.headers;
  return authorization ? authenticateToken(context, authorization.replace(/^Bearer /i, '')) : null;
}

function assertAccess(access: AccessLevel, viewer: Viewer | null): void {
  if (access === 'guest') return;
  if (!viewer) throw new ApiError('unauthorized', 'This endpoint requires a bearer token');
  if (access !== 'reader' && viewer.role !== access) {
    throw new ApiError('forbidden', `This endpoint requires role ${access}, not ${viewer.role}`);
  }
}

async function sendFile(response: Response, mediaType: string, file: FileResponse): Promise<void> {
  if (!file.body) {
    response.status(204).end();
    return;
  }
  if (file.fileName) response.attachment(file.fileName);
  if (file.cacheControl) response.setHeader('Cache-Control', file.cacheControl);
  response.type(mediaType);
  if (Buffer.isBuffer(file.body)) response.send(file.body);
  else await pipeline(file.body, response);
}

/** Logs the endpoint's name and never its URL, which can hold a reader's search terms. */
function logWhenFinished(context: Context, endpoint: EndpointName, response: Response): void {
  const startTime = performance.now();
  response.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTime);
    context.logger.info({ endpoint, status: response.statusCode, durationMs });
  });
}

/** The pipeline of every endpoint. The body is read only after the access and rate checks pass. */
export function createRouteHandler(context: Context, name: EndpointName): RequestHandler {
  const endpoint: Endpoint = contract[name];
  const handler = handlers[name] as UntypedHandler;
  const rateLimiter = context.rateLimiters[getRateLimitName(endpoint)];
  const readInput = createInputReader(endpoint);

  return async (request, response) => {
    logWhenFinished(context, name, response);
    response.setHeader('Cache-Control', 'no-store');

    const clientAddress = getClientAddress(request, context.config.trustedProxyCount);
    const viewer = await authenticateRequest(context, request);
    assertAccess(endpoint.access, viewer);
    await rateLimiter.consume(viewer?.id ?? clientAddress);
    const { input, file } = await readInput(request, response);

    let result: unknown;
    try {
      result = await handler(context, { input, viewer, file, clientAddress });
    } catch (error) {
      // Responds with 401 instead of 500 if the viewer's account was erased during the request.
      if (isForeignKeyViolation(error)) await authenticateRequest(context, request);
      throw error;
    }

    response.status(getSuccessStatus(endpoint));
    if (endpoint.download) await sendFile(response, endpoint.download, result as FileResponse);
    else if (endpoint.output) response.json(result);
    else response.end();
  };
}
