import type { PracticeRequest } from '@third-exit/core/api';
import { AVOID_LABELS, SKILL_LABELS } from '@third-exit/core/practice';
import { AppText, Banner, Column } from '../../components/ui';
import { SPACING } from '../../theme';

/** Returns "Roundabouts · Douglas · about 8 km · no motorways · no tolls". */
function formatRequest({ place, skill, distanceKm, avoid }: PracticeRequest['parsed']): string {
  return [
    skill ? SKILL_LABELS[skill] : 'General practice',
    place,
    `about ${Number(distanceKm.toFixed(1))} km`,
    ...avoid.map((option) => `no ${AVOID_LABELS[option].toLowerCase()}`),
  ].join(' · ');
}

/** What the server understood from a practice request, and where the route differs from it. */
export function RequestSummary({ request }: { request: PracticeRequest }) {
  if (request.state === 'accepted') return <Banner icon="bookmark" message="Added to your saved routes." />;
  return (
    <Column gap={SPACING.small}>
      <Column accessible gap={2}>
        <AppText variant="captionStrong">You asked for</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatRequest(request.parsed)}
        </AppText>
      </Column>
      {request.notices.map(({ message }) => (
        <Banner key={message} message={message} />
      ))}
    </Column>
  );
}
