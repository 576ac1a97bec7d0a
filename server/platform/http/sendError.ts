import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage, UnconfirmedCommit } from '../db/outage';
import { ApiError, notFound, refusal } from './errors';

const RETRY_AFTER_OUTAGE_SEC = 5;

function toApiError(error: FastifyError, request: FastifyRequest) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof UnconfirmedCommit) {
    return new ApiError(
      503,
      'unconfirmed',
      'The database did not confirm this change. Check whether it was saved before you make it again.',
    );
  }
  if (isOutage(error)) {
    return new ApiError(
      503,
      'unavailable',
      'The server cannot reach its storage right now. Try again shortly.',
      undefined,
      RETRY_AFTER_OUTAGE_SEC,
    );
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const limitKb = Math.round(request.routeOptions.bodyLimit / 1024);
    const message = `The request is too large. The limit is ${limitKb} KB.`;
    return new ApiError(413, 'too_large', message);
  }
  if (status === 415) {
    return refusal('malformed', 'Send the body as application/json.');
  }
  if (status === 403 || status === 404) {
    return notFound('address');
  }
  return status < 500
    ? refusal('malformed', 'The request could not be read.')
    : new ApiError(500, 'server_error', 'Something went wrong on the server.');
}

/** A database error's other fields quote the values in the row. */
export function loggable(error: unknown) {
  const { code, stack } = error as FastifyError;
  return { code, stack };
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const answer = toApiError(error as FastifyError, request);
  if (answer.status >= 500) {
    // The route's pattern, never its URL, which may hold a link's token.
    const call = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ call, error: loggable(error) }, 'A request failed');
  }
  if (answer.retryAfterSec) {
    void reply.header('retry-after', answer.retryAfterSec);
  }
  void reply
    .removeHeader('content-disposition')
    .status(answer.status)
    .type('application/json; charset=utf-8')
    .send(answer.toBody());
}
