import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Receives Sentry envelopes on an ephemeral loopback port. */
export async function startSentrySink() {
  const server = createServer(async (request, response) => {
    if (!sink.isReachable) return void request.socket.destroy();
    sink.requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const sink = {
    dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
    isReachable: true,
    requests: [] as { url?: string; headers: object; body: string }[],
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return sink;
}

/** An envelope is lines of JSON: its header, then a header and a payload for each item. */
export function parseEnvelopeItems(body: string) {
  const [, ...lines] = body.split('\n').map((line) => JSON.parse(line));
  return lines.flatMap((header, index) =>
    index % 2 === 0 ? [{ type: header.type, payload: lines[index + 1] }] : [],
  );
}
