import type { CompanionLink } from '@third-exit/core/api';
import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { consumeQuotas, type Quota } from '../quotas/quotas';
import { generateUnusedLinkCode } from '../users/link-code';
import { lockCaller, updateUser } from '../users/user-queries';
import {
  deleteLink,
  insertLink,
  listLinks,
  lockLearnerByLinkCode,
  replaceLearnerLinkCode,
} from './companion-link-queries';

const ATTEMPT_QUOTAS: Quota[] = [
  { name: 'link_attempts_per_hour', limit: 10, window: '1 hour' },
  { name: 'link_attempts_per_week', limit: 30, window: '7 days' },
];

/** Links the caller to the learner who has `linkCode`. A caller who has no role yet becomes a companion. */
export async function createLink(pool: Pool, callerId: string, linkCode: string): Promise<CompanionLink> {
  await consumeQuotas(pool, callerId, ATTEMPT_QUOTAS);
  return runTransaction(pool, async (transaction) => {
    const { role } = await lockCaller(transaction, callerId);
    if (role !== null && role !== 'companion')
      throw new ApiError('forbidden', `role must be companion, received ${role}`);
    const learner = await lockLearnerByLinkCode(transaction, linkCode);
    if (!learner) throw new ApiError('invalid_link_code', 'No learner has this linkCode');
    if (role === null) await updateUser(transaction, callerId, { role: 'companion' });
    return insertLink(transaction, learner.id, callerId);
  });
}

/** Removes the link and replaces the learner's code, so that the former companion cannot link again. */
export function removeLink(pool: Pool, callerId: string, linkId: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    // The learner's row is locked before the link's, as in createLink, which prevents a deadlock.
    const linkCode = await generateUnusedLinkCode(transaction);
    const isReplaced = await replaceLearnerLinkCode(transaction, { callerId, linkId, linkCode });
    if (!isReplaced) throw new ApiError('not_found', `The caller has no companion link with id ${linkId}`);
    await deleteLink(transaction, linkId);
  });
}

/** Replaces the code of each learner of `companionId`, so that the same person cannot link from a new account. */
export async function replaceLinkCodesOfLearners(transaction: PoolClient, companionId: string): Promise<void> {
  for (const link of await listLinks(transaction, companionId)) {
    if (link.companionId !== companionId) continue;
    const linkCode = await generateUnusedLinkCode(transaction);
    await replaceLearnerLinkCode(transaction, { callerId: companionId, linkId: link.id, linkCode });
  }
}
