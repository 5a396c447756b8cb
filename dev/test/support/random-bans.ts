import { offsetCoordinate } from '@third-exit/core/geo';
import { createRandomSource } from '@third-exit/core/random';
import type { OsmElement, OsmWay } from '@third-exit/server/osm/osm-elements';
import { SAMPLE_TOWN } from '../../sample-town';

const FIRST_ADDED_ID = 1e9;
const BORDER_DISTANCE_M = 2000;
const WAY_BANS = [
  { access: 'private' },
  { motor_vehicle: 'no' },
  { 'motor_vehicle:conditional': 'no @ (Mo-Fr 07:00-10:00)' },
  { oneway: 'yes' },
  { oneway: '-1' },
];
const RESTRICTIONS = [
  { restriction: 'no_right_turn' },
  { restriction: 'only_straight_on' },
  { 'restriction:conditional': 'no_left_turn @ (Mo-Fr 07:00-10:00)' },
];

/** Adds what the sample town lacks: closed roads, more one-way roads, bollards, turn restrictions and a border. */
export function addRandomBans(elements: OsmElement[], seed: number): OsmElement[] {
  const random = createRandomSource(seed);
  const pickRandom = (options) => options[Math.floor(random() * options.length)];
  const isPlainRoad = ({ type, tags }) => type === 'way' && tags?.highway && !tags.oneway && !tags.junction;

  const bannedElements = elements.map((element) => {
    if (element.type === 'node' && !element.tags && random() < 0.001)
      return { ...element, tags: { barrier: 'bollard' } };
    if (isPlainRoad(element) && random() < 0.06)
      return { ...element, tags: { ...element.tags, ...pickRandom(WAY_BANS) } };
    return element;
  });
  const restrictions = findMeetingWays(elements.filter(isPlainRoad))
    .filter(() => random() < 0.25)
    .map(({ from, via, to }, index) => ({
      type: 'relation',
      id: FIRST_ADDED_ID + index,
      members: [
        { type: 'way', ref: from.id, role: 'from' },
        { type: 'node', ref: via, role: 'via' },
        { type: 'way', ref: to.id, role: 'to' },
      ],
      tags: { type: 'restriction', ...pickRandom(RESTRICTIONS) },
    }));
  return [...bannedElements, ...restrictions, ...createBorder()];
}

/** Returns one pair of ways for each node at which several ways end. */
function findMeetingWays(ways: OsmWay[]) {
  const waysByEndNode = new Map<number, OsmWay[]>();
  for (const way of ways) {
    for (const nodeId of [way.refs[0], way.refs.at(-1)])
      waysByEndNode.set(nodeId, [...(waysByEndNode.get(nodeId) ?? []), way]);
  }
  return [...waysByEndNode].flatMap(([via, [from, to]]) => (to && to !== from ? { from, via, to } : []));
}

/** Returns a national boundary that runs from north to south, west of the town centre. */
function createBorder(): OsmElement[] {
  const { lat, lon } = offsetCoordinate(SAMPLE_TOWN, 270, BORDER_DISTANCE_M);
  const refs = [FIRST_ADDED_ID, FIRST_ADDED_ID + 1];
  return [
    { type: 'node', id: refs[0], lat: lat - 0.2, lon },
    { type: 'node', id: refs[1], lat: lat + 0.2, lon },
    { type: 'way', id: FIRST_ADDED_ID, refs, tags: { boundary: 'administrative', admin_level: '2' } },
  ];
}
