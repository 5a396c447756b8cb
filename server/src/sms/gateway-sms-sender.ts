import type { SmsSender } from './sms-sender';

/** Shorter than the phone's 15 s timeout, so that the phone receives the error. */
const DEFAULT_TIMEOUT_MS = 8_000;

interface GatewayOptions {
  url: string;
  token: string;
  timeoutMs?: number;
}

export function createGatewaySmsSender({ url, token, timeoutMs = DEFAULT_TIMEOUT_MS }: GatewayOptions): SmsSender {
  return {
    async sendMessage({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ to, text }),
        // Following a 301 or 302 would change the POST to a GET and report success.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
