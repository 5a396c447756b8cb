import type { ErrorCode } from '@third-exit/core/api';

export interface RecordedRequest {
  /** The method and path, such as `GET /routes`. */
  endpoint: string;
  query: Record<string, string>;
  body: Record<string, unknown>;
  token: string | undefined;
}

/** A JSON body, a `Response`, undefined for 204, or a function of the request that returns one of them. */
type Reply = object | undefined | ((request: RecordedRequest) => unknown);

export function createErrorReply(status: number, code: ErrorCode, details = {}) {
  return () => new Response(JSON.stringify({ error: { code, message: code, ...details } }), { status });
}

/** A reply that never arrives. */
export const PENDING_REPLY = () => new Promise(() => {});

/** Returns a `fetch` that answers from a table and records each request. An endpoint with no reply gives 404. */
export function createStubApi(network = { isOnline: true }) {
  const replies: { pattern: RegExp; reply: Reply }[] = [];
  const requests: RecordedRequest[] = [];
  const createPattern = (endpoint: string) => new RegExp(`^${endpoint.replaceAll('*', '[^/]+')}$`);

  async function createResponse(request: RecordedRequest): Promise<Response> {
    const { reply } = replies.find(({ pattern }) => pattern.test(request.endpoint)) ?? {
      reply: createErrorReply(404, 'not_found'),
    };
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(result));
  }

  return {
    /** `*` in `endpoint` matches one path segment. The latest matching reply is used. */
    setReply(endpoint: string, reply?: Reply) {
      replies.unshift({ pattern: createPattern(endpoint), reply });
    },
    getRequests: (endpoint: string) => requests.filter((request) => createPattern(endpoint).test(request.endpoint)),
    async fetch(input: RequestInfo | URL, init: RequestInit = {}): Promise<Response> {
      if (!network.isOnline) throw new TypeError('Network request failed');
      const url = new URL(String(input));
      const request = {
        endpoint: `${init.method ?? 'GET'} ${url.pathname}`,
        query: Object.fromEntries(url.searchParams),
        body: JSON.parse(String(init.body ?? '{}')),
        token: new Headers(init.headers).get('Authorization')?.replace('Bearer ', ''),
      };
      requests.push(request);
      return new Promise((resolve, reject) => {
        init.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        createResponse(request).then(resolve, reject);
      });
    },
  };
}
