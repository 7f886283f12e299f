import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyInstance } from 'fastify';
import { hasWebBuild, type Settings } from '../settings';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the web build. A browser navigation to any other path gets the app, which routes it. */
export async function registerWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  const root = path.resolve(settings.WEB_DIRECTORY);
  const isBuilt = hasWebBuild(root);

  await app.register(helmet, {
    // Wallets open pop-ups, and tile servers ask for the referring origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin' },
    // The operator's other subdomains may not have TLS.
    strictTransportSecurity: { includeSubDomains: false },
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

  if (isBuilt) {
    // Without it, a shared cache would hand a compressed copy to a client that cannot read it.
    app.addHook('onRequest', (_request, reply, done) => {
      reply.header('vary', [reply.getHeader('vary') ?? [], 'Accept-Encoding'].flat());
      done();
    });
    await app.register(fastifyStatic, {
      root,
      dotfiles: 'ignore',
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, filePath) => {
        const isImmutable = CONTENT_HASH.test(path.basename(filePath));
        response.setHeader(
          'cache-control',
          isImmutable ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (isBuilt && isNavigation) return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}
