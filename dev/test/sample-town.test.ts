import { SKILLS } from '@third-exit/core/api';
import { buildLoop } from '@third-exit/server/routing/build-loop';
import { EdgeFlag, RoadClass, TrafficControl } from '@third-exit/server/routing/graph/road-graph';
import { buildRoadGraph } from '@third-exit/server/test/support/ascii-map';
import { describe, expect, it } from 'vitest';
import { generateSampleTown, SAMPLE_TOWN } from '../sample-town';

const elements = generateSampleTown();
const graph = await buildRoadGraph(elements);
const edges = Array.from({ length: graph.edgeCount }, (_, edge) => edge);

describe('the sample town', () => {
  it('is the same on every call', () => {
    expect(JSON.stringify(generateSampleTown()) === JSON.stringify(elements)).toBe(true);
  });

  it.each(['Roundabout', 'OneWay', 'DualCarriageway', 'Toll'] as const)('has a routable edge flagged %s', (flag) => {
    expect(edges.some((edge) => graph.hasFlag(edge, EdgeFlag.Routable) && graph.hasFlag(edge, EdgeFlag[flag]))).toBe(
      true,
    );
  });

  it.each(['TrafficLights', 'MiniRoundabout', 'StopSign', 'TollBooth'] as const)('has the control %s', (control) => {
    expect(edges.some((edge) => graph.getEndControl(edge) === TrafficControl[control])).toBe(true);
  });

  it('has a motorway', () => {
    expect(edges.some((edge) => graph.getRoadClass(edge) === RoadClass.Motorway)).toBe(true);
  });

  describe.each(SKILLS)('for %s', (skill) => {
    const buildSampleLoop = (distanceKm: number) =>
      buildLoop(graph, { start: SAMPLE_TOWN, distanceM: distanceKm * 1000, skill, avoid: [], seed: 1 });

    it.each([2, 40])('holds a loop of %d km', (distanceKm) => {
      expect(buildSampleLoop(distanceKm).status).toBe('built');
    });

    it('holds a loop of 10 km that contains the skill', () => {
      expect(buildSampleLoop(10)).toMatchObject({ route: { skills: expect.arrayContaining([skill]) } });
    });
  });
});
