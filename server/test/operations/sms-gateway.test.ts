import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/http/http-server';
import { createGatewaySmsSender } from '../../src/sms/gateway-sms-sender';
import { getOutcome } from '../support/api-client';
import { setUpTestApp, startTestApp } from '../support/test-app';
import { generatePhone } from '../support/user-fixtures';

const { databaseUrl } = await setUpTestApp();

/** Requests a code from an app whose gateway runs `handleMessage`, and returns the outcome. */
async function requestCodeThroughGateway(handleMessage, { phone = generatePhone(), timeoutMs = 30_000 } = {}) {
  const gatewayApp = express().post('/messages', express.json(), handleMessage);
  gatewayApp.get('/moved', (_request, response) => response.sendStatus(200));
  const gateway = await startHttpServer(gatewayApp, 0);
  const url = `http://127.0.0.1:${gateway.port}/messages`;
  const app = await startTestApp(databaseUrl, {
    smsSender: createGatewaySmsSender({ url, token: 'gateway-token', timeoutMs }),
  });
  onTestFinished(() => app.close().then(gateway.close));
  return getOutcome(await app.anonymous.post('/auth/sms-code', { phone, purpose: 'register' }));
}

describe('the SMS gateway', () => {
  it('receives the E.164 number and the text, with the bearer token', async () => {
    const messages = [];

    const outcome = await requestCodeThroughGateway(
      (request, response) => {
        messages.push({ ...request.body, authorization: request.get('Authorization') });
        response.sendStatus(202);
      },
      { phone: '087 123 4567' },
    );

    expect(outcome).toBe('204');
    expect(messages).toEqual([
      { to: '+353871234567', text: expect.stringMatching(/^\d{6} /), authorization: 'Bearer gateway-token' },
    ]);
  });

  it.each([
    ['responds with 500', (_request, response) => response.sendStatus(500)],
    ['redirects', (_request, response) => response.redirect('/moved')],
    ['resets the connection', (request) => request.socket.destroy()],
  ])('causes a 503 when it %s', async (_failure, handleMessage) => {
    expect(await requestCodeThroughGateway(handleMessage)).toBe('503 sms_unavailable');
  });

  it('causes a 503 when it does not respond within the timeout', async () => {
    expect(await requestCodeThroughGateway(() => {}, { timeoutMs: 100 })).toBe('503 sms_unavailable');
  });
});
