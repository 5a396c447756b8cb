import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startHttpServer } from '../../src/http/http-server';

it('closes a connection that has sent no request without waiting for the shutdown timeout', async () => {
  const server = await startHttpServer((_request, response) => response.end(), 0);
  await once(connect(server.port, '127.0.0.1'), 'connect');
  // Connections are accepted in order, so the unused one has been accepted when this response arrives.
  await fetch(`http://127.0.0.1:${server.port}`);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await expect(server.close()).resolves.toBeUndefined();
});
