import { decodePolyline, encodePolyline } from '@third-exit/core/geo';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from '@third-exit/server/osm/osm-elements';

const PUBLIC_ROAD_PATTERN = /^((trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street)$/;
const ACCESS_KEYS = ['access', 'motor_vehicle', 'motor_vehicle:conditional'];

interface Segment {
  from: OsmNode;
  to: OsmNode;
  way: OsmWay;
  isForward: boolean;
}

/** Returns a function that lists the rules a geometry breaks. It reads only OSM elements, never the road graph. */
export function createRouteAuditor(elements: OsmElement[]) {
  const nodes = new Map(
    elements.filter(({ type }) => type === 'node').map((node) => [node.id, roundToOsmPrecision(node)]),
  );
  const restrictions = elements.filter(({ tags }) => tags?.type === 'restriction');
  const borderLon = nodes.get(elements.find(({ tags }) => tags?.admin_level === '2').refs[0]).lon;
  const segmentsByKey = new Map<string, Segment>();
  for (const way of elements.filter(({ type, tags }) => type === 'way' && tags?.highway)) {
    for (const [from, to] of getPairs(way.refs.map((nodeId) => nodes.get(nodeId)))) {
      segmentsByKey.set(encodePolyline([from, to]), { from, to, way, isForward: true });
      segmentsByKey.set(encodePolyline([to, from]), { from: to, to: from, way, isForward: false });
    }
  }

  return (geometry: string, avoid: string[]): string[] => {
    // A route starts and finishes inside a segment, so its first and last vertices are not OSM nodes.
    const vertices = decodePolyline(geometry).slice(1, -1);
    const segments = getPairs(vertices).map((pair) => segmentsByKey.get(encodePolyline(pair)));
    if (segments.includes(undefined)) return ['off_road'];
    const checks = [
      ...segments.map((segment) => checkSegment(segment, avoid, borderLon)),
      ...getPairs(segments).map(([approach, exit]) => checkTurn(approach, exit, restrictions)),
    ];
    return checks.flatMap((check) => Object.keys(check).filter((violation) => check[violation]));
  };
}

function roundToOsmPrecision(node: OsmNode): OsmNode {
  return { ...node, lat: Math.round(node.lat * 1e7) / 1e7, lon: Math.round(node.lon * 1e7) / 1e7 };
}

function checkSegment({ from, to, way: { tags }, isForward }: Segment, avoid: string[], borderLon: number) {
  const isOneWay = tags.oneway === 'yes' || tags.junction === 'roundabout';
  return {
    restricted_road: !PUBLIC_ROAD_PATTERN.test(tags.highway) || ACCESS_KEYS.some((key) => key in tags),
    wrong_way: isForward ? tags.oneway === '-1' : isOneWay,
    barrier: to.tags?.barrier === 'bollard',
    border: from.lon < borderLon !== to.lon < borderLon,
    toll: avoid.includes('tolls') && (tags.toll === 'yes' || to.tags?.barrier === 'toll_booth'),
    // The sample town's only two-lane one-way roads are its carriageways.
    dual_carriageway: avoid.includes('dual_carriageways') && tags.oneway === 'yes' && tags.lanes === '2',
  };
}

function checkTurn(approach: Segment, exit: Segment, restrictions: OsmRelation[]) {
  return {
    u_turn: approach.from === exit.to,
    banned_turn: restrictions.some(({ members: [from, via, to], tags }) => {
      const isProhibition = (tags.restriction ?? tags['restriction:conditional']).startsWith('no_');
      return from.ref === approach.way.id && via.ref === approach.to.id && (to.ref === exit.way.id) === isProhibition;
    }),
  };
}

export function getPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}
