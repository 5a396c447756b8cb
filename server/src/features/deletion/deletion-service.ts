import type { DeletionRequest } from '@third-exit/core/api';
import { runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { deleteUserTokens } from '../auth/token-queries';
import { replaceLinkCodesOfLearners } from '../companion-links/companion-link-service';
import { eraseUser, insertDeletionRequest, listReceivedRequests } from './deletion-queries';

type DeletionDependencies = Pick<AppDependencies, 'pool' | 'logger'>;

/** Commits the request before the erasure starts, so that maintenance can complete it after a crash. */
export async function requestDeletion(dependencies: DeletionDependencies, userId: string): Promise<DeletionRequest> {
  const request = await runTransaction(dependencies.pool, async (transaction) => {
    const receivedRequest = await insertDeletionRequest(transaction, userId);
    await deleteUserTokens(transaction, userId);
    await replaceLinkCodesOfLearners(transaction, userId);
    return receivedRequest;
  });
  return { ...request, state: await attemptErasure(dependencies, request) };
}

export async function completeReceivedDeletions(dependencies: DeletionDependencies): Promise<void> {
  for (const request of await listReceivedRequests(dependencies.pool)) await attemptErasure(dependencies, request);
}

async function attemptErasure(
  { pool, logger }: DeletionDependencies,
  { id, userId }: Pick<DeletionRequest, 'id' | 'userId'>,
): Promise<DeletionRequest['state']> {
  try {
    await runTransaction(pool, (transaction) => eraseUser(transaction, userId));
    return 'done';
  } catch (error) {
    logger.error({ error, deletionRequestId: id }, 'Erasure failed and will be retried');
    return 'received';
  }
}
