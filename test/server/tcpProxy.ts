import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** A loopback proxy that simulates an outage of the service at `targetUrl` without stopping it. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer(socket => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    const targetSocket = connect(
      Number(port || DEFAULT_POSTGRESQL_PORT),
      hostname,
    );
    sockets.add(socket);
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    async close() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
