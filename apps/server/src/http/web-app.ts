import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the web build. A browser navigation to any other path gets the app, which routes it. */
export async function registerWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  const root = path.resolve(settings.WEB_DIRECTORY);
  const hasWebBuild = existsSync(path.join(root, 'index.html'));

  await app.register(helmet, {
    // Wallets open pop-ups, and tile servers ask for the referring origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...settings.WEB_SCRIPT_ORIGINS],
        frameSrc: ["'self'", ...settings.WEB_SCRIPT_ORIGINS],
        connectSrc: ["'self'", 'https:', new URL(settings.MAP_STYLE_URL).origin],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });

  if (hasWebBuild) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, filePath) => {
        const isImmutable = CONTENT_HASH.test(filePath);
        response.setHeader(
          'cache-control',
          isImmutable ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (hasWebBuild && isNavigation) return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}
