import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@seasick/core';
import Fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import { LOG_SERIALIZERS, RedactingLogController } from '../logging';
import { handleError, handleNotFound } from './error-handlers';

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpServerOptions {
  rateLimitPerMinute: number;
  /** The addresses and ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  logger: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

export async function createHttpServer(options: HttpServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { ...options.logger, serializers: LOG_SERIALIZERS },
    logController: new RedactingLogController(),
    trustProxy: options.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Responses are checked against their schemas at compile time, and not again on each request.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('preClose', async () => {
    // Closing ends only idle connections. A busy one would stay open after its response.
    app.server.keepAliveTimeout = 1;
  });
  await app.register(rateLimit, {
    max: options.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    // Only a 429 carries the limit's headers. The app reads none of them on a success.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(compress, { globalDecompression: false });
  await app.register(swagger, {
    openapi: { info: { title: 'Forecast API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  return app;
}
