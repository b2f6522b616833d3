import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Database } from '../database/database';

const healthSchema = z.object({ status: z.literal('ok'), database: z.enum(['up', 'down']) });

export function registerServiceRoutes(app: FastifyInstance, database: Database): void {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Succeeds whenever the server can answer, which it can without PostgreSQL',
        response: { 200: healthSchema },
      },
    },
    (): z.infer<typeof healthSchema> => ({
      status: 'ok',
      database: database.isAvailable() ? 'up' : 'down',
    }),
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
