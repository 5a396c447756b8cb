import type { DraftBody } from '@third-exit/core/api';
import { REQUIRED_APPROVAL_COUNT } from '@third-exit/core/reviews';
import { buildRoute } from '@third-exit/server/features/reviews/draft-service';
import { TEST_LOGINS } from '../server/test-logins';
import type { FakeDependencies } from './dependencies';

/** Adds the data that the dev server starts with: the test logins, and published routes with the last in review. */
export async function seedStore(
  { store, routeBuilder }: FakeDependencies,
  townId: string,
  drafts: readonly DraftBody[],
): Promise<void> {
  const [learner, companion, ...reviewers] = TEST_LOGINS.map((login) => store.insertUser({ ...login, townId }));
  store.insertLink(learner!, companion!);

  for (const [index, draft] of drafts.entries()) {
    const ownerId = reviewers[index % reviewers.length]!.id;
    const route = store.writeRoute({ ...draft, ownerId, visibility: 'public' }, await buildRoute(routeBuilder, draft));
    const isPublished = index < drafts.length - 1;
    route.status = isPublished ? 'published' : 'in_review';
    route.approvalCount = isPublished ? REQUIRED_APPROVAL_COUNT : 0;
  }
}
