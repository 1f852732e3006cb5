import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { contract, type EndpointName } from '@reading-habit/core/contract';
import type { Endpoint } from '@reading-habit/core/endpoint';
import { ApiError } from '@reading-habit/core/errors';
import express, { Router, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';
import { createErrorHandler } from './errorHandler';
import { createRouteHandler } from './route';

export type UpgradeHandler = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

/** Serves the web app on the API's origin, on every path that the API does not use. */
export interface WebApp {
  handleRequest: RequestHandler;
  handleUpgrade?: UpgradeHandler;
}

function getRouterKey(method: string, path: string): string {
  const [, firstSegment] = path.toLowerCase().split('/', 2);
  return `${method === 'HEAD' ? 'GET' : method} ${firstSegment}`;
}

/** A router tests its routes one by one, so each method and first path segment has its own. */
function createApiRouter(context: Context): RequestHandler {
  const routers = new Map<string, Router>();
  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const key = getRouterKey(endpoint.method, endpoint.path);
    const router = routers.get(key) ?? Router();
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](endpoint.path, createRouteHandler(context, name as EndpointName));
    routers.set(key, router);
  }
  return (request, response, next) => {
    const router = routers.get(getRouterKey(request.method, request.path));
    if (router) router(request, response, next);
    else next();
  };
}

export function createHttpApp(context: Context, webApp?: WebApp): Express {
  const app = express();
  app.disable('x-powered-by');
  // API responses are never cached, so hashing their bodies would be wasted.
  app.disable('etag');
  // The web app sets the content security policy of its own pages.
  app.use(helmet({ contentSecurityPolicy: false }));

  app.use(createApiRouter(context));
  if (webApp) app.use(webApp.handleRequest);

  app.use((request) => {
    throw new ApiError('not_found', `No endpoint matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
