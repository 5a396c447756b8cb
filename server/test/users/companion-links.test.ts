import { companionLinkSchema } from '@third-exit/core/api';
import { describe, expect, it } from 'vitest';
import { generateUnusedLinkCode } from '../../src/features/users/link-code';
import { countOutcomes, getOutcome, listIds } from '../support/api-client';
import { setUpTestApp } from '../support/test-app';
import { createCompanion, createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

describe('POST /companion-links', () => {
  it('creates a link that both users can list', async () => {
    const learner = await createUser(app);
    const companion = await createUser(app, 'companion');

    const link = companionLinkSchema.parse(
      (await companion.post('/companion-links', { linkCode: learner.linkCode })).body,
    );

    expect(link).toMatchObject({ learnerName: learner.displayName, companionName: companion.displayName });
    expect((await learner.get('/companion-links')).body).toEqual([link]);
    expect((await companion.get('/companion-links')).body).toEqual([link]);
  });

  it('accepts a code in lower case with spaces', async () => {
    const learner = await createUser(app);
    const companion = await createUser(app, 'companion');

    const response = await companion.post('/companion-links', {
      linkCode: [...learner.linkCode.toLowerCase()].join(' '),
    });

    expect(response.body.learnerId).toBe(learner.id);
  });

  it('makes a user who has no role a companion', async () => {
    const { linkCode } = await createUser(app);
    const user = await createUser(app, null);

    await user.post('/companion-links', { linkCode }).expect(200);

    expect((await user.get('/me')).body.role).toBe('companion');
  });

  it('creates one link from concurrent requests', async () => {
    const { linkCode } = await createUser(app);
    const companion = await createUser(app, 'companion');

    const outcomes = await countOutcomes(4, () => companion.post('/companion-links', { linkCode }));

    expect(outcomes).toEqual({ '200': 4 });
    expect(await listIds(companion, '/companion-links')).toHaveLength(1);
  });

  it('refuses the code of a user who is not a learner', async () => {
    const { linkCode } = await createUser(app, 'reviewer');
    const companion = await createUser(app, 'companion');

    expect(getOutcome(await companion.post('/companion-links', { linkCode }))).toBe('404 invalid_link_code');
  });

  it('allows 10 attempts an hour', async () => {
    const companion = await createUser(app, 'companion');

    const outcomes = await countOutcomes(13, () => companion.post('/companion-links', { linkCode: '000000' }));

    expect(outcomes).toEqual({ '404 invalid_link_code': 10, '429 rate_limited': 3 });
  });
});

describe('DELETE /companion-links/:id', () => {
  it.each(['learner', 'companion'])('invalidates the code when the %s removes the link', async (role) => {
    const learner = await createUser(app);
    const companion = await createCompanion(app, learner);

    await { learner, companion }[role].delete(`/companion-links/${companion.linkId}`).expect(204);

    const response = await companion.post('/companion-links', { linkCode: learner.linkCode });
    expect(getOutcome(response)).toBe('404 invalid_link_code');
  });

  it("keeps the learner's other links", async () => {
    const learner = await createUser(app);
    const [first, second] = [await createCompanion(app, learner), await createCompanion(app, learner)];

    await learner.delete(`/companion-links/${first.linkId}`).expect(204);

    expect(await listIds(learner, '/companion-links')).toEqual([second.linkId]);
  });
});

describe('generateUnusedLinkCode', () => {
  it('returns 6 characters with no look-alikes', async () => {
    const linkCodes = await Promise.all(Array.from({ length: 100 }, () => generateUnusedLinkCode(app.pool)));

    expect(linkCodes.filter((linkCode) => !/^[^0OQ1IL5SBZGU]{6}$/.test(linkCode))).toEqual([]);
  });
});
