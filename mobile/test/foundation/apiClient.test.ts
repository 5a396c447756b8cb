import { createApiClient } from '../../src/services/api/apiClient';
import { createErrorReply, createStubApi, PENDING_REPLY } from '../support/stubApi';

function createClient(userReply: object, network = { isOnline: true }) {
  const server = createStubApi(network);
  server.setReply('GET /me', userReply);
  const onUnauthorized = jest.fn();
  const client = createApiClient({ apiUrl: 'https://api.test', fetch: server.fetch, token: 'token', onUnauthorized });
  return { server, client, onUnauthorized };
}

afterEach(() => jest.useRealTimers());

it('times out at 15 s and not before', async () => {
  jest.useFakeTimers();
  const onRejected = jest.fn();
  createClient(PENDING_REPLY).client.getUser().catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('rejects with network_unavailable when fetch fails', async () => {
  const { client } = createClient({}, { isOnline: false });

  await expect(client.getUser()).rejects.toMatchObject({ code: 'network_unavailable' });
});

it.each([
  ['a captive portal page', () => new Response('<html></html>')],
  ['a proxy error page', () => new Response('Bad Gateway', { status: 502 })],
  ['JSON of another schema', { id: 1 }],
])('rejects %s with invalid_response', async (_description, reply) => {
  await expect(createClient(reply).client.getUser()).rejects.toMatchObject({ code: 'invalid_response' });
});

it.each([
  [401, 'unauthenticated', 1],
  [403, 'forbidden', 0],
] as const)('on a %i %s, calls onUnauthorized %i times', async (status, code, expectedCount) => {
  const { client, onUnauthorized } = createClient(createErrorReply(status, code));

  await expect(client.getUser()).rejects.toMatchObject({ code });

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});

it('encodes search text as one query parameter', async () => {
  const { client, server } = createClient({});
  server.setReply('GET /towns', []);

  await client.searchTowns('Dún & lat=1#');

  expect(server.getRequests('GET /towns')[0]?.query).toEqual({ q: 'Dún & lat=1#' });
});
