import { errorResponseSchema } from '@third-exit/core/api';
import type { z } from 'zod';
import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  token?: string;
  /** Called when the server responds with 401. */
  onUnauthorized?: () => void;
}

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Both methods reject with `ApiError`. */
export interface HttpClient {
  /** Sends a request and ignores the body of a successful response. */
  sendRequest(method: HttpMethod, path: string, body?: object): Promise<void>;
  requestJson<Result>(method: HttpMethod, path: string, schema: z.ZodType<Result>, body?: object): Promise<Result>;
}

export function createHttpClient({ apiUrl, fetch, token, onUnauthorized }: HttpClientOptions): HttpClient {
  async function fetchWithTimeout(method: HttpMethod, path: string, body?: object) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${apiUrl}${path}`, {
        method,
        headers: {
          Accept: 'application/json',
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return { response, text: await response.text() };
    } catch {
      throw controller.signal.aborted
        ? new ApiError('timeout', `${method} request exceeded the timeout of ${REQUEST_TIMEOUT_MS} ms`)
        : new ApiError('network_unavailable', `${method} request failed without a response`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestText(method: HttpMethod, path: string, body?: object): Promise<string> {
    const { response, text } = await fetchWithTimeout(method, path, body);
    if (response.ok) return text;
    if (response.status === 401) onUnauthorized?.();
    const { code, message, ...details } = parseBody(text, errorResponseSchema).error;
    const retryAfterS = Number(response.headers.get('Retry-After')) || undefined;
    throw new ApiError(code, message, { ...details, retryAfterS });
  }

  return {
    async sendRequest(method, path, body) {
      await requestText(method, path, body);
    },
    async requestJson(method, path, schema, body) {
      return parseBody(await requestText(method, path, body), schema);
    },
  };
}

function parseBody<Result>(text: string, schema: z.ZodType<Result>): Result {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('invalid_response', 'The response body is not JSON of the expected schema');
  }
}
