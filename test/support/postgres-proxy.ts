import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

/** A TCP proxy that simulates outages of one database without touching the PostgreSQL server. */
export async function startPostgresProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer((client) => {
    if (mode === 'refuse') return client.resetAndDestroy();
    const upstream = connect(upstreamAddress);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(newMode: 'forward' | 'refuse' | 'hang') {
    mode = newMode;
    if (mode !== 'hang') sockets.forEach((socket) => socket.destroy());
  }

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  return {
    url: url.href,
    setMode,
    async close() {
      setMode('refuse');
      await once(server.close(), 'close');
    },
  };
}
