import type { Route } from '@third-exit/core/api';
import { findUnannounceablePoints } from '@third-exit/core/guidance';
import { Banner } from '../../components/ui';

/** Lists the points that are too close to the start or to adjacent points to be announced in time. */
export function ClosePointsNotice({ route }: { route: Route }) {
  const seqs = findUnannounceablePoints(route.points).map(({ seq }) => seq);
  if (seqs.length === 0) return null;
  const pointList = `${seqs.length === 1 ? 'point' : 'points'} ${seqs.join(', ')}`;
  const advice =
    route.status === 'draft' && route.visibility === 'public'
      ? 'Move a waypoint to leave more room.'
      : 'Simulate the route first.';
  return <Banner icon="timer-outline" message={`There's little time for a prompt before ${pointList}. ${advice}`} />;
}
