import type { ApiError } from '@seasick/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ProviderError } from '../provider/provider';

const DEFAULT_RETRY_AFTER_MS = 2_000;

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode = 500, validation } = error;
  if (error instanceof ProviderError) {
    reply.header('Retry-After', Math.ceil((error.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS) / 1000));
    sendError(reply, 503, 'provider_unavailable', 'The weather provider is unavailable');
  } else if (validation) {
    const problems = validation.map((issue) => `${issue.instancePath.slice(1)} ${issue.message}`);
    sendError(reply, 400, 'invalid_request', problems.join('; '));
  } else if (statusCode === 429) {
    sendError(reply, 429, 'rate_limited', error.message);
  } else if (statusCode < 500) {
    sendError(reply, statusCode, 'invalid_request', error.message);
  } else {
    request.log.error({ err: error, req: request }, 'Request failed');
    sendError(reply, 500, 'internal_error', 'Internal server error');
  }
}

/** Replaces Fastify's handler, which logs the URL with its query. */
export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, 404, 'not_found', 'No such route; see /openapi.json');
}

function sendError(
  reply: FastifyReply,
  statusCode: number,
  code: ApiError['code'],
  message: string,
): void {
  reply.code(statusCode).send({ code, message });
}
