import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getOutcome } from '../support/api-client';
import { createDraftBody, createPublishedRoute, createSessionBody } from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();
const reviewer = await createUser(app, 'reviewer');
const route = await createPublishedRoute(app);
const session = createSessionBody(route.id);
const draft = createDraftBody();

describe('invalid input', () => {
  it.each([
    ['malformed JSON', 'post', '/auth/login', '{"phone":'],
    ['a JSON scalar', 'post', '/auth/login', '42'],
    ['a JSON array', 'post', '/sessions', '[]'],
    ['a missing body', 'post', '/practice-requests', undefined],
    ['an invalid phone number', 'post', '/auth/sms-code', { phone: '12', purpose: 'register' }],
    ['a NUL byte in a name', 'patch', '/me', { displayName: 'a\0b' }],
    ['a NUL byte in a title', 'post', '/routes', { ...draft, title: 'a\0b' }],
    ['a NUL byte in request text', 'post', '/practice-requests', { text: 'a\0b' }],
    ['a NUL byte in a town query', 'get', '/towns?q=a%00b', undefined],
    ['a NUL byte in a town id', 'get', '/routes?townId=a%00b', undefined],
    ['an unpaired surrogate', 'post', '/practice-requests', { place: '\ud800' }],
    ['text over 300 characters', 'post', '/practice-requests', { text: 'a'.repeat(301) }],
    ['a malformed UUID in the path', 'get', '/routes/not-a-uuid', undefined],
    ['a malformed UUID in the body', 'post', '/sessions', { ...session, id: '123' }],
    ['invalid percent-encoding', 'get', '/routes/%E0%A4%A', undefined],
    ['a repeated query parameter', 'get', '/routes?townId=cork&townId=cork', undefined],
    ['a latitude without a longitude', 'get', '/towns?lat=52', undefined],
    ['empty coordinates', 'get', '/towns?lat=&lon=', undefined],
    ['a latitude out of range', 'post', '/practice-requests', { start: { lat: 91, lon: 0 } }],
    ['an infinite distance', 'post', '/practice-requests', '{"distanceKm": 1e999}'],
    ['an integer over 32 bits', 'patch', '/me', { disclaimerVersion: 2 ** 31 }],
    ['more points passed than exist', 'post', '/sessions', { ...session, pointsPassed: 11 }],
    ['an end before the start', 'post', '/sessions', { ...session, endedAt: '2020-01-01T00:00:00Z' }],
    ['the year 0', 'get', '/history?before=0000-01-01T00:00:00Z', undefined],
    ['30 February', 'get', '/history?before=2026-02-30T00:00:00Z', undefined],
    ['one waypoint', 'post', '/routes', { ...draft, waypoints: draft.waypoints.slice(1) }],
  ])('returns 400 for %s', async (_description, method, path, body) => {
    expect(getOutcome(await reviewer[method](path, body))).toBe('400 invalid_request');
  });

  it('returns 400 for a body that is not the gzip data that it declares', async () => {
    const response = await reviewer.patch('/me', {}).set('Content-Encoding', 'gzip');

    expect(getOutcome(response)).toBe('400 invalid_request');
  });

  it('returns 413 for an oversized body', async () => {
    expect(getOutcome(await reviewer.patch('/me', { displayName: 'a'.repeat(40_000) }))).toBe('413 payload_too_large');
  });

  it.each(['/unknown', '/tiles/unknown'])('returns a JSON 404 for %s', async (path) => {
    expect(getOutcome(await reviewer.get(path))).toBe('404 not_found');
  });

  it('names the invalid field', async () => {
    const response = await reviewer.post('/routes', { ...draft, title: '' });

    expect(response.body.error.message).toBe('title: Give the route a name.');
  });

  it.each([
    ['patch', '/me', { displayName: 'Name', townId: 'cork', disclaimerVersion: 1 }],
    ['post', '/sessions', { ...session, routeTitle: 'Title', learnerId: undefined }],
    ['post', '/routes', draft],
    ['post', '/practice-requests', { text: 'junctions', place: 'Cork', distanceKm: 5, seed: 1 }],
    ['post', '/auth/register', { phone: '0871234567', code: '123456', password: 'a password', displayName: 'Name' }],
  ])('never returns 5xx from %s %s when one field has an arbitrary value', async (method, path, validBody) => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.string({ unit: 'binary' }),
      fc.double(),
      fc.date(),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(validBody)),
      valueArbitrary,
      async (key, value) => {
        const user = await createUser(app, 'reviewer');

        expect((await user[method](path, { ...validBody, [key]: value })).status).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
