import type { DraftBody, Skill } from '@third-exit/core/api';
import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import type { MapPlace } from '@third-exit/server/map-data/map-data';
import { BUNDLED_TOWNS, type TownRecord } from '@third-exit/server/places/bundled-towns';
import { sortByDistance } from '@third-exit/server/places/sort-by-distance';
import type { RouteBuilder } from '@third-exit/server/routing/route-builder';

interface SeedStart extends Coordinate {
  name: string;
}

interface RouteTemplate {
  skill: Skill | null;
  distanceKm: number;
  formatTitle(place: string): string;
}

const ROUTE_TEMPLATES: RouteTemplate[] = [
  { skill: 'roundabouts', distanceKm: 8, formatTitle: (place) => `${place} roundabouts` },
  { skill: 'quiet_roads', distanceKm: 3, formatTitle: (place) => `A quiet start in ${place}` },
  { skill: 'junctions', distanceKm: 10, formatTitle: (place) => `Junctions around ${place}` },
  { skill: 'left_turns', distanceKm: 4, formatTitle: (place) => `Left turns in ${place}` },
  { skill: 'right_turns', distanceKm: 7, formatTitle: (place) => `Right turns around ${place}` },
  { skill: 'traffic_lights', distanceKm: 6, formatTitle: (place) => `Through the lights from ${place}` },
  { skill: 'dual_carriageways', distanceKm: 16, formatTitle: (place) => `${place} and the dual carriageway` },
  { skill: 'country_roads', distanceKm: 30, formatTitle: (place) => `Country roads from ${place}` },
  { skill: null, distanceKm: 5, formatTitle: (place) => `${place} warm-up` },
];

const MAX_START_COUNT = 6;
const MAX_START_DISTANCE_M = 8_500;
const MIN_START_SPACING_M = 1_000;
const DISTANCE_TOLERANCE_RATIO = 0.2;

/** Returns a draft, through waypoints from the loop search, for each template that the map can satisfy. */
export async function planSeedRoutes(
  routeBuilder: RouteBuilder,
  town: TownRecord,
  places: readonly MapPlace[],
): Promise<DraftBody[]> {
  let starts = selectStarts(town, places);
  const drafts: DraftBody[] = [];
  for (const template of ROUTE_TEMPLATES) {
    const candidates = await Promise.all(starts.map((start) => buildCandidate(routeBuilder, template, start)));
    const [best] = candidates
      .filter((candidate) => candidate !== null)
      .sort((first, second) => first.skillRank - second.skillRank);
    if (!best) continue;
    drafts.push({
      townId: town.id,
      title: template.formatTitle(best.start.name),
      waypoints: best.waypoints,
      avoid: ['tolls'],
    });
    // The sort is stable, so a tie goes to the least recently used start.
    starts = [...starts.filter((start) => start !== best.start), best.start];
  }
  return drafts;
}

/** Returns the town centre, then named places around it: settlements before localities, and nearest first. */
function selectStarts(town: TownRecord, places: readonly MapPlace[]): SeedStart[] {
  const settlements = [...BUNDLED_TOWNS, ...places.filter(({ kind }) => kind === 'settlement')];
  const localities = places.filter(({ kind }) => kind === 'locality');
  // A title reads better without a qualifier such as "(sample)".
  const starts: SeedStart[] = [{ ...town, name: town.name.replace(/ \(.*\)$/, '') }];
  for (const place of [...sortByDistance(settlements, town), ...sortByDistance(localities, town)]) {
    const isSeparate = starts.every((start) => getDistanceM(start, place) >= MIN_START_SPACING_M);
    if (isSeparate && getDistanceM(town, place) <= MAX_START_DISTANCE_M) starts.push(place);
  }
  return starts.slice(0, MAX_START_COUNT);
}

/** Returns null unless the path through the loop's waypoints still has the template's skill and length. */
async function buildCandidate(
  routeBuilder: RouteBuilder,
  { skill, distanceKm }: RouteTemplate,
  start: SeedStart,
): Promise<{ start: SeedStart; waypoints: Coordinate[]; skillRank: number } | null> {
  const distanceM = distanceKm * 1000;
  const loop = await routeBuilder.buildLoop({ start, distanceM, skill, avoid: ['tolls'], seed: 1 });
  if (loop.status !== 'built') return null;
  const { waypoints } = loop.route;
  const path = await routeBuilder.buildPath({ waypoints, avoid: ['tolls'] });
  if (path.status !== 'built') return null;
  const skillRank = skill === null ? 0 : path.route.skills.indexOf(skill);
  const hasLength = Math.abs(path.route.distanceM - distanceM) <= distanceM * DISTANCE_TOLERANCE_RATIO;
  return skillRank >= 0 && hasLength ? { start, waypoints, skillRank } : null;
}
