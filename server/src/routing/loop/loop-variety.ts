import { createPath, decodePolyline, type Coordinate } from '@third-exit/core/geo';
import type { RandomSource } from '@third-exit/core/random';
import { getNodeCoordinate, type RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import type { Link, LoopNetwork } from './loop-network';
import { getPlaneDistanceM } from './search-area';

const OPPOSITE_HEADING_PENALTY_RATE = 0.35;
const MAX_RANDOM_PENALTY_RATE = 0.4;
const PREVIOUS_LOOP_PENALTY_RATE = 0.4;
/** A loop that has more than this share of its length in common with another one looks the same to the user. */
const MAX_SHARED_RATIO = 0.75;
/** The weight of road that is shared in the opposite direction, so that a reversed loop beats a copy. */
const REVERSED_WEIGHT = 0.9;

/** Maps the index of each link along a loop that the user was given before to the weight of sharing it. */
export type PreviousLoop = Map<number, number>;

/** Matches each previous geometry of about the requested length to the links that it runs along. */
export function findPreviousLoops(graph: RoadGraph, network: LoopNetwork, request: LoopRequest): PreviousLoop[] {
  return (request.previousGeometries ?? [])
    .map((geometry) => createPath(decodePolyline(geometry)))
    .filter(
      ({ lengthM }) => Math.min(lengthM, request.distanceM) / Math.max(lengthM, request.distanceM) > MAX_SHARED_RATIO,
    )
    .map(({ coordinates }) => matchLinks(graph, network, coordinates));
}

function matchLinks(graph: RoadGraph, network: LoopNetwork, coordinates: readonly Coordinate[]): PreviousLoop {
  // The first and last coordinates lie inside one segment, whose vertices are their two neighbours.
  const vertexKeys = coordinates.slice(1, -1).map(getVertexKey);
  const successorsByKey = new Map<number, number[]>();
  vertexKeys.forEach((key, index) => {
    successorsByKey.set(key, [...(successorsByKey.get(key) ?? []), vertexKeys[(index + 1) % vertexKeys.length]!]);
  });

  const loop: PreviousLoop = new Map();
  for (const { index, edges, endNode } of network.links) {
    if (!successorsByKey.has(getVertexKey(getNodeCoordinate(graph, endNode)))) continue;
    const [firstKey, secondKey] = graph.getCoordinates(edges[0]!).map(getVertexKey);
    if (successorsByKey.get(firstKey!)?.includes(secondKey!)) loop.set(index, 1);
    else if (successorsByKey.get(secondKey!)?.includes(firstKey!)) loop.set(index, REVERSED_WEIGHT);
  }
  return loop;
}

/** Makes each seed favour its own heading and roads, and every seed favour roads that the user has not been given. */
export function addVarietyPenalties(
  network: LoopNetwork,
  previousLoops: readonly PreviousLoop[],
  random: RandomSource,
): void {
  const headingRad = 2 * Math.PI * random();
  const headingEast = Math.sin(headingRad);
  const headingNorth = Math.cos(headingRad);
  for (const link of network.links) {
    const { endEastM, endNorthM } = link;
    const alignment =
      (endEastM * headingEast + endNorthM * headingNorth) / (getPlaneDistanceM(endEastM, endNorthM) || 1);
    let rate = (OPPOSITE_HEADING_PENALTY_RATE * (1 - alignment)) / 2 + MAX_RANDOM_PENALTY_RATE * random();
    if (previousLoops.some((loop) => loop.has(link.index))) rate += PREVIOUS_LOOP_PENALTY_RATE;
    link.penalty += Math.round(link.lengthM * rate);
  }
}

/** Returns 0 for a loop that differs enough from every previous one, rising to 1 for a copy. */
export function getDuplication(
  links: readonly Link[],
  lengthM: number,
  previousLoops: readonly PreviousLoop[],
): number {
  const sharedRatios = previousLoops.map(
    (loop) => links.reduce((sharedM, link) => sharedM + (loop.get(link.index) ?? 0) * link.lengthM, 0) / lengthM,
  );
  return (Math.max(MAX_SHARED_RATIO, ...sharedRatios) - MAX_SHARED_RATIO) / (1 - MAX_SHARED_RATIO);
}

/** Rounds half away from zero, as the polyline encoder does. */
function getVertexKey({ lat, lon }: Coordinate): number {
  return Math.round(Math.abs(lat) * 1e6) * 1e8 + Math.round(Math.abs(lon) * 1e6);
}
