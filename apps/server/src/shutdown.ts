import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** On a signal or an uncaught error, completes the pending requests and then exits. */
export function registerShutdownHandlers(server: FastifyInstance): void {
  let isClosing = false;
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: false, skip: [...STOP_SIGNALS] },
    async ({ err }) => {
      isClosing = true;
      if (err) server.log.fatal({ err }, 'Shutting down after an uncaught error');
      else server.log.info('Shutting down');
      await server.close();
    },
  );

  // Under npm, a signal to the process group arrives twice. The library would exit on the second.
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      if (!isClosing) shutdown.close();
    });
  }
}
