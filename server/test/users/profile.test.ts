import { userSchema } from '@third-exit/core/api';
import { describe, expect, it } from 'vitest';
import { getOutcome, listIds } from '../support/api-client';
import { DOUGLAS } from '../support/fake-geocoder';
import { setUpTestApp } from '../support/test-app';
import { createCompanion, createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

describe('PATCH /me', () => {
  it('stores every field', async () => {
    const user = await createUser(app, null, null);
    const changes = {
      role: 'learner',
      townId: 'douglas',
      displayName: 'Name',
      disclaimerVersion: 2,
      biometricEnabled: true,
    };

    await user.patch('/me', changes).expect(200);

    expect(userSchema.parse((await user.get('/me')).body)).toMatchObject({ ...changes, town: DOUGLAS });
  });

  it('keeps the fields that the body omits', async () => {
    const user = await createUser(app);
    const { body: before } = await user.patch('/me', { biometricEnabled: true, disclaimerVersion: 1 });

    const { body: after } = await user.patch('/me', { biometricEnabled: false });

    expect(after).toEqual({ ...before, biometricEnabled: false });
  });

  it('stores SQL metacharacters and accents in a name as text', async () => {
    const user = await createUser(app);
    const displayName = `Ó'); DROP TABLE users; -- $1 🚗`;

    expect((await user.patch('/me', { displayName })).body.displayName).toBe(displayName);
  });

  it('refuses the reviewer role', async () => {
    const user = await createUser(app, null);

    expect(getOutcome(await user.patch('/me', { role: 'reviewer' }))).toBe('400 invalid_request');
  });

  it('refuses a role change by a reviewer', async () => {
    const reviewer = await createUser(app, 'reviewer');

    expect(getOutcome(await reviewer.patch('/me', { role: 'learner' }))).toBe('409 role_locked');
  });

  it('refuses a role change while the user has a link', async () => {
    const companion = await createCompanion(app, await createUser(app));

    expect(getOutcome(await companion.patch('/me', { role: 'learner' }))).toBe('409 role_locked');
  });

  it('allows a role change while the user has no link', async () => {
    const companion = await createUser(app, 'companion');

    expect((await companion.patch('/me', { role: 'learner' })).body.role).toBe('learner');
  });

  it('refuses an unknown town', async () => {
    const user = await createUser(app);

    expect(getOutcome(await user.patch('/me', { townId: 'atlantis' }))).toBe('404 not_found');
  });
});

describe('GET /towns', () => {
  it('searches by text', async () => {
    expect(await listIds(await createUser(app), '/towns?q=%20Doug')).toEqual(['douglas']);
  });

  it('accepts an empty query', async () => {
    expect(await listIds(await createUser(app), '/towns?q=')).toHaveLength(4);
  });

  it('lists the towns nearest to a position', async () => {
    const townIds = await listIds(await createUser(app), '/towns?lat=52.13&lon=-8.63');

    expect(townIds).toEqual(['mallow', 'cork', 'douglas', 'sligo']);
  });
});
