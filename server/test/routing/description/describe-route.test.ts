import { manoeuvreSchema } from '@third-exit/core/api';
import { createPath, decodePolyline, getDistanceM } from '@third-exit/core/geo';
import { describe, expect, it } from 'vitest';
import { describeRoute, getLearnerDurationS } from '../../../src/routing/description/describe-route';
import { createAsciiMap } from '../../support/ascii-map';
import { buildRoute, PRIMARY, TRAFFIC_LIGHTS } from './route-fixture';

const options = {
  diagram: `
    a----b----c----x
              |
              |
         y----d----e`,
  ways: { abcx: PRIMARY, cd: {}, yde: {} },
  nodes: { c: TRAFFIC_LIGHTS },
};

describe('describeRoute', () => {
  it('keeps a vertex that lies on a straight line', async () => {
    const { geometry } = await buildRoute(options, 'ae');

    expect(decodePolyline(geometry)).toHaveLength(5);
  });

  it('reports the length of the stored geometry', async () => {
    const { geometry, distanceM } = await buildRoute(options, 'ae');

    expect(distanceM).toBe(Math.round(createPath(decodePolyline(geometry)).lengthM));
  });

  it('starts and ends part of the way along an edge', async () => {
    const map = await createAsciiMap(options);

    const route = describeRoute(map.graph, { edges: map.getEdges('abcde'), startOffsetM: 150, endOffsetM: 30 });

    expect(route.points.map((point) => Math.round(point.offsetM))).toEqual([50, 110, 140]);
  });

  it('describes a route within one edge', async () => {
    const map = await createAsciiMap(options);

    const route = describeRoute(map.graph, { edges: map.getEdges('abc'), startOffsetM: 20, endOffsetM: 70 });

    expect(route).toMatchObject({ distanceM: 50, points: [{ kind: 'finish' }] });
  });

  it('stores no zero-length segment when the route starts next to a vertex', async () => {
    const map = await createAsciiMap(options);

    const route = describeRoute(map.graph, { edges: map.getEdges('abc'), startOffsetM: 99.9, endOffsetM: 150 });

    expect(decodePolyline(route.geometry)).toHaveLength(2);
  });

  it('numbers the points from 1 and ends with the finish', async () => {
    const { points } = await buildRoute(options, 'ae');

    expect(points).toMatchObject([
      { seq: 1, kind: 'turn_right' },
      { seq: 2, kind: 'turn_left' },
      { seq: 3, kind: 'finish' },
    ]);
  });

  it('puts a point on its junction', async () => {
    const [map, { points }] = await Promise.all([createAsciiMap(options), buildRoute(options, 'ae')]);

    expect(getDistanceM(points[0]!, map.getCoordinate('c'))).toBeLessThan(0.2);
  });

  it('returns points that the API schema accepts unchanged', async () => {
    const { points } = await buildRoute(options, 'ae');

    expect(manoeuvreSchema.array().parse(points)).toEqual(points);
  });

  it('counts the turns and the lights', async () => {
    const { facts } = await buildRoute(options, 'ae');

    expect(facts).toMatchObject({ leftTurnCount: 1, rightTurnCount: 1, trafficLightCount: 1, roundaboutCount: 0 });
  });

  it('divides the distance by road type', async () => {
    const { facts } = await buildRoute(options, 'ae');

    expect(facts.distanceByRoadTypeM).toEqual({
      main: 200,
      residential: 160,
      town: 0,
      country: 0,
      dual_carriageway: 0,
    });
  });
});

describe('getLearnerDurationS', () => {
  it.each([
    [600, 660],
    [625, 660],
    [630, 720],
  ])('adds 10%% to %d s and rounds to the minute, giving %d s', (travelTimeS, expectedDurationS) => {
    expect(getLearnerDurationS(travelTimeS)).toBe(expectedDurationS);
  });

  it('returns at least one minute', () => {
    expect(getLearnerDurationS(5)).toBe(60);
  });
});
