import { existsSync } from 'node:fs';
import path from 'node:path';
import { hasContentHash } from '@reading-habit/core/webBuild';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';
import type { WebApp } from './app';

function getCacheControl(filePath: string): string {
  const isImmutable = hasContentHash(path.basename(filePath));
  return isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the exported single-page app. Returns undefined when `buildDirectory` holds no build. */
export function createStaticWebApp(buildDirectory: string): WebApp | undefined {
  if (!existsSync(path.join(buildDirectory, 'index.html'))) return undefined;

  const router = Router();
  router.use(
    contentSecurityPolicy({
      directives: {
        // Picked photos are previewed and re-encoded from blob: and data: URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        // react-native-web injects its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would break http on loopback, and every other origin is https already.
        upgradeInsecureRequests: null,
      },
    }),
  );
  router.use(
    expressStaticGzip(buildDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        setHeaders: (response, filePath) =>
          response.setHeader('Cache-Control', getCacheControl(filePath)),
      },
    }),
  );
  router.get('/{*pagePath}', (request, response, next) => {
    // Only a navigation names text/html, so a missing script or endpoint still gets its 404.
    if (request.path !== '/' && !request.headers.accept?.includes('text/html')) return next();
    response.sendFile('index.html', {
      root: buildDirectory,
      headers: { 'Cache-Control': 'no-cache' },
    });
  });
  return { handleRequest: router };
}
