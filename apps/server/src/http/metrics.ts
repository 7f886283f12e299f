import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../services';

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'shuttle_http_request_duration_seconds',
      help: 'Duration of HTTP requests.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'shuttle_job_duration_seconds',
      help: 'Duration of job passes.',
      labelNames: ['job', 'outcome'],
      registers,
    }),
    openSockets: new Gauge({ name: 'shuttle_open_sockets', help: 'Open WebSockets.', registers }),
  };
}
export type Metrics = ReturnType<typeof createMetrics>;

function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}

/** Measures and logs each request, and serves /metrics to the holder of METRICS_TOKEN. */
export function registerMetrics(
  app: FastifyInstance,
  { settings, logger }: Dependencies,
  metrics: Metrics,
): void {
  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern and not the URL, which may hold coordinates or a calendar token.
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    metrics.requestDuration.observe(labels, reply.elapsedTime / 1000);
    logger.info({ ...labels, duration_ms: Math.round(reply.elapsedTime) }, 'request');
    done();
  });

  const token = settings.METRICS_TOKEN;
  if (token) collectDefaultMetrics({ register: metrics.registry });
  app.get('/metrics', { schema: { hide: true } }, (request, reply) => {
    if (!token || !isSameSecret(request.headers.authorization ?? '', `Bearer ${token}`)) {
      throw new ApiError(401, 'unauthenticated', 'Send METRICS_TOKEN as a bearer token.');
    }
    reply.type(metrics.registry.contentType);
    return metrics.registry.metrics();
  });
}
