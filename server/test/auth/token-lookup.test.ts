import { expect, it, vi } from 'vitest';
import { createBatchLoader } from '../../src/database/batch-loader';
import { findUsersByTokens } from '../../src/features/auth/token-queries';
import { setUpTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();
const [user, otherUser] = [await createUser(app), await createUser(app)];

async function loadUserIds(tokens) {
  const loader = createBatchLoader((batch: readonly string[]) => findUsersByTokens(app.pool, batch));
  return Promise.all(tokens.map(async (token) => (await loader.load(token))?.id));
}

it('looks up concurrent tokens with one query', async () => {
  const query = vi.spyOn(app.pool, 'query');

  await loadUserIds([user.token, otherUser.token]);

  expect(query).toHaveBeenCalledOnce();
});

it('matches each token of a batch to its own user', async () => {
  expect(await loadUserIds([otherUser.token, 'unknown', user.token])).toEqual([otherUser.id, undefined, user.id]);
});

it('resolves a token that occurs twice in a batch', async () => {
  expect(await loadUserIds([user.token, user.token])).toEqual([user.id, user.id]);
});
