import { MAX_WAYPOINT_COUNT, SKILLS } from '@third-exit/core/api';
import { decodePolyline, encodePolyline, getDistanceM, offsetCoordinate } from '@third-exit/core/geo';
import { isTooCloseToAnnounce } from '@third-exit/core/guidance';
import { buildLoop } from '@third-exit/server/routing/build-loop';
import { buildPath } from '@third-exit/server/routing/build-path';
import { getRoute } from '@third-exit/server/test/routing/search/search-support';
import { buildRoadGraph } from '@third-exit/server/test/support/ascii-map';
import { describe, expect, it } from 'vitest';
import { generateSampleTown, SAMPLE_TOWN } from '../sample-town';
import { getPairs } from './support/route-auditor';

const graph = await buildRoadGraph(generateSampleTown());
const REQUEST = { start: offsetCoordinate(SAMPLE_TOWN, 45, 400), distanceM: 10_000, skill: null, avoid: [], seed: 1 };

function buildRoute(overrides = {}) {
  return getRoute(buildLoop(graph, { ...REQUEST, ...overrides }));
}

/** Returns the share of the longer route that both routes drive in the same direction. */
function getSharedRatio(first, second) {
  const segmentKeys = new Set(getPairs(decodePolyline(first.geometry)).map(encodePolyline));
  const sharedM = getPairs(decodePolyline(second.geometry))
    .filter((pair) => segmentKeys.has(encodePolyline(pair)))
    .reduce((lengthM, pair) => lengthM + getDistanceM(...pair), 0);
  return sharedM / Math.max(first.distanceM, second.distanceM);
}

describe.each([2, 5, 10, 20, 40])('a junctions loop of %d km', (distanceKm) => {
  const route = buildRoute({ distanceM: distanceKm * 1000, skill: 'junctions' });

  it('is within 5% of its length', () => {
    expect(Math.abs(route.distanceM / (distanceKm * 1000) - 1)).toBeLessThanOrEqual(0.05);
  });

  it('has no three points in a row that are too close to announce', () => {
    const closeGaps = getPairs(route.points).map((pair) => isTooCloseToAnnounce(...pair));

    expect(getPairs(closeGaps)).not.toContainEqual([true, true]);
  });

  it('has few enough waypoints for a draft', () => {
    expect(route.waypoints.length).toBeLessThanOrEqual(MAX_WAYPOINT_COUNT);
  });

  it('is rebuilt by the path search from its waypoints', () => {
    const rebuiltRoute = getRoute(buildPath(graph, { waypoints: route.waypoints, avoid: [] }));

    expect(getSharedRatio(route, rebuiltRoute)).toBeGreaterThan(0.9);
  });
});

it.each(SKILLS)('finds a loop that contains %s', (skill) => {
  expect(buildRoute({ skill }).skills[0]).toBe(skill);
});

it('returns the same loop for the same seed', () => {
  expect(buildRoute()).toEqual(buildRoute());
});

it('varies the loop with the seed', () => {
  const geometries = [1, 2, 3, 4, 5].map((seed) => buildRoute({ seed }).geometry);

  expect(new Set(geometries).size).toBeGreaterThan(1);
});

it('returns a loop that differs from each of the three previous ones, even with the same seed', () => {
  const previousRoutes = [];
  const buildNextRoute = () =>
    buildRoute({ skill: 'roundabouts', previousGeometries: previousRoutes.map(({ geometry }) => geometry) });
  while (previousRoutes.length < 3) previousRoutes.push(buildNextRoute());

  const route = buildNextRoute();

  expect(Math.max(...previousRoutes.map((previous) => getSharedRatio(previous, route)))).toBeLessThan(0.8);
});
