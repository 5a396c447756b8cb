import { describe, expect, it } from 'vitest';
import { EdgeFlag } from '../../src/routing/graph/road-graph';
import { buildRoadGraph, createAsciiMap } from '../support/ascii-map';
import { canDrive, hasFlagThroughout } from './graph-assertions';

const createRoad = (wayTags, nodeTags = {}) =>
  createAsciiMap({ diagram: 'a--b--c', ways: { abc: wayTags }, nodes: { b: nodeTags } });

describe('way access', () => {
  it.each([
    { highway: 'trunk' },
    { highway: 'tertiary_link' },
    { highway: 'living_street' },
    { access: 'permissive' },
    { access: 'no', motorcar: 'yes' },
    { 'motor_vehicle:conditional': 'no @ (weight > 7.5)' },
    { 'access:conditional': 'yes @ (Mo-Fr 07:00-19:00; Sa 08:00-12:00)' },
    { oneway: 'alternating' },
  ])('routes both ways along %o', async (tags) => {
    const map = await createRoad(tags);

    expect([canDrive(map, 'abc'), canDrive(map, 'cba')]).toEqual([true, true]);
  });

  it.each([
    { highway: 'motorway' },
    { highway: 'motorway_link' },
    { highway: 'service' },
    { highway: 'track' },
    { access: 'private' },
    { access: 'destination' },
    { access: 'yes;private' },
    { access: 'yes', motor_vehicle: 'no' },
    { 'motor_vehicle:conditional': 'no @ (15:00-18:30)' },
    { motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (19:00-07:00)' },
    { oneway: 'reversible' },
    { surface: 'grass' },
    { ford: 'yes' },
    { junction: 'circular', oneway: 'no' },
  ])('routes neither way along %o', async (tags) => {
    const map = await createRoad(tags);

    expect([canDrive(map, 'abc'), canDrive(map, 'cba')]).toEqual([false, false]);
  });

  it.each([
    { oneway: 'yes' },
    { oneway: 'no;yes' },
    { junction: 'roundabout' },
    { 'motor_vehicle:backward': 'no' },
    { 'oneway:conditional': 'yes @ (07:00-10:00)' },
    { 'motor_vehicle:backward:conditional': 'no @ (07:00-10:00)' },
  ])('routes only forwards along %o', async (tags) => {
    const map = await createRoad(tags);

    expect([canDrive(map, 'abc'), canDrive(map, 'cba')]).toEqual([true, false]);
  });

  it('routes only backwards along oneway=-1', async () => {
    const map = await createRoad({ oneway: '-1' });

    expect([canDrive(map, 'abc'), canDrive(map, 'cba')]).toEqual([false, true]);
  });
});

describe('barriers', () => {
  it.each([
    { barrier: 'bollard' },
    { barrier: 'bollard', access: 'yes' },
    { barrier: 'gate' },
    { barrier: 'entrance', access: 'private' },
    { barrier: 'road_blocker' },
    { motor_vehicle: 'no', bus: 'yes' },
  ])('is blocked by %o', async (tags) => {
    expect(canDrive(await createRoad({}, tags), 'abc')).toBe(false);
  });

  it.each([
    { barrier: 'gate', access: 'yes' },
    { barrier: 'cattle_grid' },
    { barrier: 'toll_booth' },
    { barrier: 'kerb', kerb: 'lowered' },
  ])('passes %o', async (tags) => {
    expect(canDrive(await createRoad({}, tags), 'abc')).toBe(true);
  });
});

describe('tolls', () => {
  it('flags a tolled way', async () => {
    expect(hasFlagThroughout(await createRoad({ toll: 'yes' }), 'abc', EdgeFlag.Toll)).toBe(true);
  });

  it('flags both sides of a toll booth', async () => {
    expect(hasFlagThroughout(await createRoad({}, { barrier: 'toll_booth' }), 'abc', EdgeFlag.Toll)).toBe(true);
  });
});

describe('borders', () => {
  const diagram = `
         x
    a--b-c-d--e
         y`;
  const ways = { ab: {}, bcd: {}, de: {} };

  it('closes a road that crosses a national border', async () => {
    const map = await createAsciiMap({
      diagram,
      ways: { ab: {}, bd: {}, xy: { boundary: 'administrative', admin_level: '2' } },
    });

    expect([canDrive(map, 'ab'), canDrive(map, 'bd'), canDrive(map, 'db')]).toEqual([true, false, false]);
  });

  it('keeps a bridge open over the outline of a land mass, which also has admin_level=2', async () => {
    const map = await createAsciiMap({ diagram, ways: { xy: { highway: undefined, natural: 'coastline' }, ...ways } });
    const members = [{ type: 'way', ref: 1, role: 'outer' }];
    const tags = { type: 'multipolygon', land_area: 'administrative', admin_level: '2' };

    const graph = await buildRoadGraph([...map.elements, { type: 'relation', id: 1, members, tags }]);

    expect(canDrive({ ...map, graph }, 'bcd')).toBe(true);
  });

  it('closes a road that shares a node with a national border', async () => {
    const map = await createAsciiMap({
      diagram,
      ways: { ...ways, xcy: { boundary: 'administrative', admin_level: '2' } },
    });

    expect(canDrive(map, 'bcd')).toBe(false);
  });

  it('closes a road at a border that only a relation identifies', async () => {
    const map = await createAsciiMap({
      diagram,
      ways: { xy: { boundary: 'administrative', admin_level: '6' }, ...ways },
    });
    const members = [{ type: 'way', ref: 1, role: 'outer' }];

    const graph = await buildRoadGraph([
      ...map.elements,
      { type: 'relation', id: 1, members, tags: { boundary: 'administrative', admin_level: '2' } },
    ]);

    expect(canDrive({ ...map, graph }, 'bcd')).toBe(false);
  });

  it('crosses a county boundary', async () => {
    const map = await createAsciiMap({
      diagram,
      ways: { ...ways, xy: { boundary: 'administrative', admin_level: '6' } },
    });

    expect(canDrive(map, 'abcde')).toBe(true);
  });
});

describe('incomplete extracts', () => {
  it('does not join the nodes on either side of a missing node', async () => {
    const map = await createAsciiMap({ diagram: 'a--b--c--d', ways: { abzcd: {} } });

    expect([map.graph.getArmCount(map.getNode('b')), map.graph.getArmCount(map.getNode('c'))]).toEqual([1, 1]);
  });

  it('reads ways that precede their nodes', async () => {
    const { elements } = await createRoad({});

    const graph = await buildRoadGraph(elements.toReversed());

    expect(graph.getLengthM(0)).toBeCloseTo(120, 1);
  });
});

it.each([{ toll: 'no;yes' }, { 'toll:motor_vehicle': 'yes' }, { 'toll:conditional': 'yes @ (07:00-19:00)' }])(
  'flags a toll that is tagged %o',
  async (tags) => {
    expect(hasFlagThroughout(await createRoad(tags), 'abc', EdgeFlag.Toll)).toBe(true);
  },
);
