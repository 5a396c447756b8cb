import type { AvoidOption } from '@third-exit/core/api';
import { decodePolyline, getDistanceM } from '@third-exit/core/geo';
import { buildLoop } from '../../../src/routing/build-loop';
import { buildPath } from '../../../src/routing/build-path';
import type { LoopRequest, RouteBuildResult } from '../../../src/routing/route-builder';
import type { AsciiMap } from '../../support/ascii-map';

export const TOWN_ROAD = { highway: 'tertiary', maxspeed: '50' };

export function buildPathThrough(map: AsciiMap, letters: string, avoid: AvoidOption[] = []) {
  return buildPath(map.graph, { waypoints: [...letters].map(map.getCoordinate), avoid });
}

/** Builds a loop from the node `S`. */
export function buildLoopOn(map: AsciiMap, distanceM: number, overrides: Partial<LoopRequest> = {}) {
  return buildLoop(map.graph, {
    start: map.getCoordinate('S'),
    distanceM,
    skill: null,
    avoid: [],
    seed: 1,
    ...overrides,
  });
}

export function getRoute(result: RouteBuildResult) {
  if (result.status !== 'built') throw new Error(`Expected status "built", received ${JSON.stringify(result)}`);
  return result.route;
}

/** Returns the lower-case nodes that the route passes through, in order. Other nodes only mark positions. */
export function getNodeLetters(map: AsciiMap, result: RouteBuildResult) {
  const nodes = map.elements.filter((element) => element.type === 'node');
  return decodePolyline(getRoute(result).geometry)
    .flatMap((vertex) => nodes.filter((node) => getDistanceM(node, vertex) < 0.5))
    .map((node) => String.fromCharCode(node.id))
    .filter((letter, index, letters) => /[a-z]/.test(letter) && letter !== letters[index - 1])
    .join('');
}
