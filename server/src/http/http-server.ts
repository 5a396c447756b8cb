import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { OperatorError } from '../operator-error';

/** Longer than the 60 s idle timeout of common reverse proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have completed or timed out. */
  close(): Promise<void>;
}

export async function startHttpServer(listener: RequestListener, port: number): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    listener,
  );
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    // Node does not count a connection as idle before its first request, and load balancers open some in advance.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'EADDRINUSE') throw new OperatorError(`Cannot listen on port ${port} (${code}). Set PORT to another.`);
    throw new OperatorError(`Port ${port} is in use. Stop the process that uses it, or set PORT to a free port.`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() ends only the connections that are idle at the time of the call.
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const idleTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
