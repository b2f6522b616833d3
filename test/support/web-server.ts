import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves an exported app on an ephemeral port, and forwards `/api` to the forecast server. */
export async function startWebServer(buildDirectory: string, getApiUrl?: () => Promise<string>) {
  const serveFile = sirv(buildDirectory, { single: true, etag: true });
  const server = createServer(async (request, response) => {
    if (!getApiUrl || !request.url?.startsWith('/api/')) return serveFile(request, response);
    sendRequest(`${await getApiUrl()}${request.url}`, (apiResponse) => {
      apiResponse.pipe(response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers));
    })
      .on('error', () => response.destroy())
      .end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
