import type { RoadType, RouteSummary, Skill } from '@third-exit/core/api';
import { SKILL_LABELS } from '@third-exit/core/practice';
import { REQUIRED_APPROVAL_COUNT } from '@third-exit/core/reviews';
import { formatCount } from '../../utils/format';

export const ROAD_TYPE_LABELS: Record<RoadType, string> = {
  residential: 'Residential streets',
  town: 'Town roads',
  main: 'Main roads',
  country: 'Country roads',
  dual_carriageway: 'Dual carriageway',
};

/** Returns "Roundabouts, right turns". */
export function formatSkills(skills: readonly Skill[]): string {
  return skills
    .map((skill, index) => (index === 0 ? SKILL_LABELS[skill] : SKILL_LABELS[skill].toLowerCase()))
    .join(', ');
}

/** Returns the review status in the words of the user whose id is `userId`. */
export function formatReviewStatus(route: RouteSummary, userId: string): string {
  if (route.visibility === 'private') {
    return route.ownerId === userId ? 'Your own route, not reviewed' : "Your learner's own route, not reviewed";
  }
  switch (route.status) {
    case 'published':
      return `Checked by ${formatCount(route.approvalCount, 'reviewer')}`;
    case 'in_review':
      return `In review, ${route.approvalCount} of ${REQUIRED_APPROVAL_COUNT} approvals`;
    case 'rejected':
      return route.rejectionReason ? `Rejected: ${route.rejectionReason}` : 'Rejected';
    case 'draft':
      return 'Draft, not submitted';
  }
}
