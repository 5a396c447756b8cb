import supertest from 'supertest';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string, token?: string) {
  const createSender = (method: Method) => (path: string, body?: object | string) => {
    const request = supertest(baseUrl)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.type('json').send(body);
  };
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

/** Returns the status, followed by the error code when there is one, as in "403 self_review". */
export function getOutcome({ status, body }: supertest.Response): string {
  return body.error ? `${status} ${body.error.code}` : String(status);
}

/** Sends the requests concurrently, and returns the number of responses that have each outcome. */
export async function countOutcomes(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<supertest.Response>,
): Promise<Record<string, number>> {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const counts: Record<string, number> = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export async function listIds(client: ApiClient, path: string): Promise<string[]> {
  const { body } = await client.get(path).expect(200);
  return body.map(({ id }: { id: string }) => id);
}
