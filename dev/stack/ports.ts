import { once } from 'node:events';
import net from 'node:net';

/** Binds `server` and resolves to its port. `port` 0 selects a free one. */
export async function listenOnPort(
  server: net.Server,
  host: string,
  port: number,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as net.AddressInfo).port;
}

/** Binds and releases `port`, and resolves to its number. `port` 0 selects a free one. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = net.createServer();
  const boundPort = await listenOnPort(server, host, port).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set another PORT_OFFSET.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check DEV_HOST and PORT_OFFSET.`,
    );
  });
  await once(server.close(), 'close');
  return boundPort;
}

export async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
