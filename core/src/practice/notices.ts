import { MAX_DISTANCE_KM, MIN_DISTANCE_KM, type Notice, type Skill } from '../api';
import { SKILL_LABELS } from './labels';
import type { PlaceMention } from './place-mentions';
import type { Mention } from './stances';
import type { UnsupportedTopic } from './vocabulary';

const TOPIC_LABELS: Record<Skill | UnsupportedTopic, string> = {
  ...SKILL_LABELS,
  hills: 'Hills or hill starts',
  parking: 'Parking',
  reversing: 'Reversing',
  turnabouts: 'Turnabouts',
  emergency_stops: 'Emergency stops',
  overtaking: 'Overtaking',
  lane_changes: 'Lane changes',
  speed_ramps: 'Speed ramps',
  crossings: 'Crossings',
  one_way_streets: 'One-way streets',
  bus_lanes: 'Bus, cycle or tram lanes',
  tunnels: 'Tunnels',
  main_roads: 'Main roads',
  narrow_roads: 'Narrow roads',
  town_centres: 'The town centre',
  traffic: 'Traffic',
  test_routes: 'Test routes',
};

/** No route includes these, so a wish to exclude one is always met. */
const ABSENT_TOPICS: readonly string[] = [
  'parking',
  'reversing',
  'turnabouts',
  'emergency_stops',
  'overtaking',
  'test_routes',
] satisfies UnsupportedTopic[];

export const UNNAMED_PLACE_NOTICE = createNotice(
  "This route starts in your town. To start where you are, switch on “Start from where I'm parked”.",
);

export function createClampNotice(distanceKm: number): Notice {
  return {
    code: 'distance_clamped',
    message: `Routes are ${MIN_DISTANCE_KM} to ${MAX_DISTANCE_KM} km long, so we used ${distanceKm} km.`,
  };
}

/** Returns the notice for a mention that a route for `skill` does not honour, or null when it does. */
export function createTopicNotice({ topic, stance }: Mention, skill: Skill | null): Notice | null {
  if (stance === 'tolerated' || topic === 'tolls') return null;
  if (topic === 'motorways') {
    return stance === 'excluded'
      ? null
      : createNotice("A learner permit doesn't allow motorways, so this route stays off them.");
  }
  const label = TOPIC_LABELS[topic].toLowerCase();
  if (stance === 'excluded') {
    if (topic === 'dual_carriageways' || ABSENT_TOPICS.includes(topic)) return null;
    return createNotice(`We can't promise to avoid ${label}. Check the map before you set off.`);
  }
  if (topic === skill || topic === 'town_centres' || topic === 'traffic') return null;
  if (topic === 'test_routes') return createNotice("We don't have driving test routes. This one is for practice only.");
  if (skill && topic in SKILL_LABELS) {
    return createNotice(
      `A route focuses on one skill, so this one is for ${SKILL_LABELS[skill].toLowerCase()}. Ask again for ${label}.`,
    );
  }
  return createNotice(`We can't plan a route for ${label}, so we left that out.`);
}

/** Returns the notices for the places in the text that are not the route's start. Unknown words share one. */
export function listPlaceNotices(mentions: readonly PlaceMention[]): Notice[] {
  const notices: Notice[] = [];
  const unknownTexts = new Set<string>();
  for (const { text, isExcluded, evidence } of mentions) {
    if (isExcluded) {
      notices.push(createNotice(`We can't promise to avoid “${text}”. Check the map before you set off.`));
    } else if (evidence === 'known') {
      notices.push(createNotice(`A route is a loop from one place, so this one may not reach ${text}.`));
    } else {
      unknownTexts.add(`“${text}”`);
    }
  }
  if (unknownTexts.size > 0) {
    notices.push(createNotice(`We didn't recognise ${[...unknownTexts].join(' or ')}, so we left that out.`));
  }
  return notices;
}

function createNotice(message: string): Notice {
  return { code: 'unsupported_option', message };
}
