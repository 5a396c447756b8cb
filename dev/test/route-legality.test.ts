import { SKILLS } from '@third-exit/core/api';
import { offsetCoordinate } from '@third-exit/core/geo';
import { buildLoop } from '@third-exit/server/routing/build-loop';
import { buildPath } from '@third-exit/server/routing/build-path';
import { buildRoadGraph } from '@third-exit/server/test/support/ascii-map';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateSampleTown, SAMPLE_TOWN } from '../sample-town';
import { addRandomBans } from './support/random-bans';
import { createRouteAuditor } from './support/route-auditor';

const sampleElements = generateSampleTown();
const elements = addRandomBans(sampleElements, 1);
const graph = await buildRoadGraph(elements);
const findViolations = createRouteAuditor(elements);

const position = fc
  .record({ bearingDeg: fc.nat(359), distanceM: fc.nat(2500) })
  .map(({ bearingDeg, distanceM }) => offsetCoordinate(SAMPLE_TOWN, bearingDeg, distanceM));
const avoid = fc.subarray(['motorways', 'tolls', 'dual_carriageways']);
const loopRequest = fc.record({
  start: position,
  distanceM: fc.integer({ min: 2000, max: 40_000 }),
  skill: fc.constantFrom(null, ...SKILLS),
  avoid,
  seed: fc.nat(),
});
const PARAMETERS = { seed: 1, numRuns: 100, unbiased: true };

it('builds only legal loops', () => {
  fc.assert(
    fc.property(loopRequest, (request) => {
      const result = buildLoop(graph, request);

      fc.pre(result.status === 'built');
      expect(findViolations(result.route.geometry, request.avoid)).toEqual([]);
    }),
    { ...PARAMETERS, maxSkipsPerRun: 1 },
  );
});

it('builds only legal paths', () => {
  fc.assert(
    fc.property(fc.array(position, { minLength: 2, maxLength: 4 }), avoid, (waypoints, avoidOptions) => {
      const result = buildPath(graph, { waypoints, avoid: avoidOptions });

      fc.pre(result.status === 'built');
      expect(findViolations(result.route.geometry, avoidOptions)).toEqual([]);
    }),
    { ...PARAMETERS, maxSkipsPerRun: 5 },
  );
});

it('detects each kind of violation in loops that were built without the bans', async () => {
  const unrestrictedGraph = await buildRoadGraph(sampleElements);

  const violations = fc
    .sample(loopRequest, { ...PARAMETERS, numRuns: 40 })
    .map((request) => buildLoop(unrestrictedGraph, { ...request, avoid: [] }))
    .flatMap(({ route }) => (route ? findViolations(route.geometry, ['tolls', 'dual_carriageways']) : []));

  expect(new Set(violations)).toEqual(
    new Set(['banned_turn', 'barrier', 'border', 'dual_carriageway', 'restricted_road', 'toll', 'wrong_way']),
  );
});
