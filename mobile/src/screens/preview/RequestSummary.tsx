import type { PracticeRequest } from '@third-exit/core/api';
import { AVOID_LABELS, SKILL_LABELS } from '@third-exit/core/practice';
import { AppText, Banner, Column } from '../../components/ui';

/** Returns "Roundabouts, Douglas, about 8 km, no motorways, no tolls". */
function formatRequest({ place, skill, distanceKm, durationMin, avoid }: PracticeRequest['parsed']): string {
  return [
    skill ? SKILL_LABELS[skill] : 'General practice',
    place,
    durationMin ? `about ${durationMin} min` : `about ${Number(distanceKm.toFixed(1))} km`,
    ...avoid.map((option) => `no ${AVOID_LABELS[option].toLowerCase()}`),
  ].join(', ');
}

/** What the server understood from a practice request. */
export function RequestSummary({ request }: { request: PracticeRequest }) {
  return (
    <Column accessible gap={2}>
      <AppText variant="captionStrong">What we understood</AppText>
      <AppText variant="caption" color="secondaryText">
        {formatRequest(request.parsed)}
      </AppText>
    </Column>
  );
}

/** Where the route differs from the request or, once it is accepted, where to find it. */
export function RequestNotices({ request }: { request: PracticeRequest }) {
  if (request.state === 'accepted') return <Banner icon="bookmark" message="Added to your saved routes." />;
  if (request.notices.length === 0) return null;
  return <Banner message={request.notices.map(({ message }) => message).join(' ')} />;
}
