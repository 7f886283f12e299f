import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import {
  DatabaseUnavailableError,
  hasSqlState,
  isDeadlock,
  isLockTimeout,
  isRefusal,
} from '../database/errors';

const FOREIGN_KEY_VIOLATION = '23503';

export function requireFound<Row>([row]: Row[], noun: string): Row {
  if (row === undefined) throw new ApiError(404, 'not_found', `We could not find that ${noun}.`);
  return row;
}

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, 5)
    .map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
      return `${field}: ${message}`;
    })
    .join('; ');
}

/** Maps any thrown value to a stable code and a message fit to show. Logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isRefusal(error)) {
    const code = error.constraint ?? 'conflict';
    return new ApiError(code === 'not_found' ? 404 : 409, code, error.message);
  }
  if (hasSqlState(error, FOREIGN_KEY_VIOLATION)) {
    return new ApiError(409, 'conflict', 'Something changed while we were saving. Try again.');
  }
  if (error instanceof DatabaseUnavailableError || isLockTimeout(error) || isDeadlock(error)) {
    logger.warn({ err: error }, 'database unavailable');
    return new ApiError(503, 'unavailable', 'The service is busy. Try again in a moment.');
  }

  const fastifyError = error as FastifyError;
  if (fastifyError.validation) {
    return new ApiError(400, 'invalid_input', describeValidationError(fastifyError));
  }
  if (fastifyError.statusCode && fastifyError.statusCode < 500) {
    const part = fastifyError.code?.startsWith('FST_ERR_CTP') ? 'body' : 'request';
    return new ApiError(
      fastifyError.statusCode,
      'invalid_input',
      `${part}: ${fastifyError.message}`,
    );
  }

  logger.error({ err: error }, 'unexpected error');
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** Answers a URL that the router cannot decode, which reaches no hook or error handler. */
export function sendInvalidUrlError(reply: FastifyReply): void {
  reply.code(400).send({ code: 'invalid_input', message: 'url: Expected percent-encoded UTF-8.' });
}

export function registerErrorHandler(app: FastifyInstance, { logger }: { logger: Logger }): void {
  app.setErrorHandler((error, _request, reply) => {
    const { status, code, message } = toApiError(error, logger);
    return reply.code(status).type('application/json').send({ code, message });
  });
}
