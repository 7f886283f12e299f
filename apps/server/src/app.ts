import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@shuttle/domain/contract/endpoint';
import { fastify, type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { createTokenCodec } from './accounts/tokens';
import { bookingRoutes } from './bookings/routes';
import { commuteRoutes } from './commute/routes';
import { registerConnectionDrain } from './http/drain';
import { registerErrorHandler, sendInvalidUrlError } from './http/errors';
import { registerHealthChecks } from './http/health';
import { createMetrics, registerMetrics } from './http/metrics';
import { registerOpenApi } from './http/openapi';
import { registerRoutes } from './http/route';
import { registerWebApp } from './http/web-app';
import { createJobRunner } from './jobs/job-runner';
import { registerLiveSocket } from './live/socket';
import { noticeRoutes } from './notices/routes';
import { paymentRoutes } from './payments/routes';
import { requestRoutes } from './requests/routes';
import { routeRoutes } from './routes/routes';
import { runRoutes } from './runs/routes';
import type { Dependencies, Services } from './services';
import { trackingRoutes } from './tracking/routes';

export const MAX_BODY_BYTES = 64 * 1024;

export const API_ROUTES = [
  ...accountRoutes,
  ...routeRoutes,
  ...bookingRoutes,
  ...runRoutes,
  ...trackingRoutes,
  ...paymentRoutes,
  ...noticeRoutes,
  ...commuteRoutes,
  ...requestRoutes,
];

/** Builds the HTTP app and its jobs. It neither listens nor starts the job sweeps. */
export async function buildApp(dependencies: Dependencies) {
  const { settings, clock } = dependencies;
  const metrics = createMetrics();
  const services: Services = {
    ...dependencies,
    jobs: createJobRunner(dependencies, metrics),
    tokens: createTokenCodec(settings.SESSION_SECRET),
  };

  const app: FastifyInstance = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.TRUSTED_PROXIES,
    // The database stays open until the last response, so a late request can still be served.
    return503OnClosing: false,
    // The endpoint's schema then refuses a long parameter, and names it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: (_error, _request, reply) => sendInvalidUrlError(reply),
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock()).header('x-content-type-options', 'nosniff');
    done();
  });
  app.addHook('onClose', services.jobs.stop);
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
    });
  }

  registerConnectionDrain(app);
  registerErrorHandler(app, services);
  registerMetrics(app, services, metrics);
  await registerOpenApi(app);
  const eventListener = await registerLiveSocket(app, services, metrics);
  registerHealthChecks(app, services, eventListener);
  registerRoutes(app, services, API_ROUTES);
  await app.register(registerWebApp, settings);
  return { app, jobs: services.jobs };
}
