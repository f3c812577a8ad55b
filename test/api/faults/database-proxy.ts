import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of the test's own database, which can drop or stall every connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isDown = false;

  const server = createServer((socket) => {
    if (isDown) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    dropConnections() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    stallResponses: () => sockets.forEach((socket) => socket.cork()),
    restoreService() {
      isDown = false;
      for (const socket of sockets) socket.uncork();
    },
  };
}
