import { ApiError } from '@tankside/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, unwrapQueryError } from '../db/databaseErrors';
import { RateLimitError } from '../modules/auth/rateLimits';

/** Answers every failure with `{ code, message }`. */
export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = convertError(error, request);
  if (status >= 500) request.log.error({ err: error }, message);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  // Fastify would close the connection, and a client that is still sending would miss the response.
  if (status === 413) reply.removeHeader('connection');
  reply.code(status).send({ code, message });
}

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error))
    return new ApiError('unavailable', 'The database is unavailable');

  const [issue] = error.validation ?? [];
  if (issue)
    return new ApiError(
      'invalidRequest',
      `${error.validationContext}${issue.instancePath}: ${issue.message}`,
    );

  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new ApiError(
      'payloadTooLarge',
      `The body must be at most ${request.routeOptions.bodyLimit} bytes`,
    );
  if (statusCode === 415) return new ApiError('unsupportedMediaType', error.message);
  if (statusCode < 500) return new ApiError('invalidRequest', error.message);
  return new ApiError(
    'internalError',
    `Request ${request.id} failed; the server log has the cause`,
  );
}

/** For logs. It omits a statement's parameters and PostgreSQL's `detail`, which quote row values. */
export function serializeError(error: unknown) {
  const { name, message, stack = '', code } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return { type: name, message, stack, code };
}
