import { queryOptionalRow } from '@third-exit/server/database/query';
import type { AppDependencies } from '@third-exit/server/dependencies';
import { createDraft } from '@third-exit/server/features/reviews/draft-service';
import { reviewRoute, submitRoute } from '@third-exit/server/features/reviews/review-service';
import type { MapPlace } from '@third-exit/server/map-data/map-data';
import type { TownRecord } from '@third-exit/server/places/bundled-towns';
import { planSeedRoutes } from './plan-seed-routes';

interface SeedOptions {
  town: TownRecord;
  places: readonly MapPlace[];
  reviewerIds: readonly string[];
  onProgress?: (message: string) => void;
}

/** Publishes routes through the review flow, and leaves the last one in review. It skips a town that has routes. */
export async function seedRoutes(
  dependencies: AppDependencies,
  { town, places, reviewerIds, onProgress }: SeedOptions,
): Promise<void> {
  const { pool, routeBuilder } = dependencies;
  const existingRoute = await queryOptionalRow(
    pool,
    `SELECT id FROM routes WHERE town_id = $1 AND status = 'published' LIMIT 1`,
    [town.id],
  );
  if (existingRoute) return;

  onProgress?.(`Building the routes of ${town.name}`);
  const drafts = await planSeedRoutes(routeBuilder, town, places);
  for (const [index, draft] of drafts.entries()) {
    const ownerId = reviewerIds[index % reviewerIds.length]!;
    const { id } = await createDraft(dependencies, ownerId, draft);
    await submitRoute(pool, ownerId, id);
    if (index === drafts.length - 1) continue;
    for (const reviewerId of reviewerIds) {
      if (reviewerId !== ownerId) await reviewRoute(pool, reviewerId, id, { decision: 'approve' });
    }
  }
}
