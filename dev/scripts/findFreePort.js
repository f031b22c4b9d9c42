import { once } from 'node:events';
import net from 'node:net';

async function isPortInUse(port, host) {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    // Any other error means that this machine lacks the address family.
    return error.code === 'EADDRINUSE';
  }
  await once(server.close(), 'close');
  return false;
}

/** Returns the first port from `preferredPort` on that is free on loopback. */
export async function findFreePort(preferredPort) {
  const isInUse =
    (await isPortInUse(preferredPort, '127.0.0.1')) ||
    (await isPortInUse(preferredPort, '::1'));
  return isInUse ? findFreePort(preferredPort + 1) : preferredPort;
}
