import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to PostgreSQL, which can drop its connections and refuse new ones. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let isAvailable = true;

  const server = net.createServer((socket) => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value: boolean) {
    isAvailable = value;
    if (!isAvailable) sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    setAvailable(false);
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;
  return { url: proxyUrl.href, setAvailable };
}
