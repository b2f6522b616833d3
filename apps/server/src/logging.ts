import { LogController, type FastifyRequest } from 'fastify';

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  cause?: SerializedError;
};

/**
 * Logs an error's code in place of its message. Messages from pg, Drizzle, fetch and Fastify quote
 * query parameters, URLs and header values, which hold coordinates and the key.
 */
function serializeError(error: unknown): SerializedError {
  const {
    name,
    code,
    message = '',
    stack = '',
    cause,
  }: Partial<NodeJS.ErrnoException> = Object(error);
  const frames = stack.replace(message, '').match(/^ {4}at .*/gm) ?? [];
  return {
    type: name ?? typeof error,
    message: String(code ?? '[redacted]'),
    stack: frames.join('\n'),
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Fastify's own serialiser logs the query string and the client's address. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };

/** Removes or rewrites each of Fastify's own log lines that quotes the URL. */
export class RedactingLogController extends LogController {
  constructor() {
    // Without a query or an address, an access log would say no more than the metrics do.
    super({ disableRequestLogging: true });
  }

  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error, req: request }, 'Reply was already sent');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error, req: request }, 'Headers were already sent');
  }
}
