import { createPath, decodePolyline } from '@third-exit/core/geo';
import type { RandomSource } from '@third-exit/core/random';
import type { RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import type { Link, LoopNetwork } from './loop-network';
import { getPlaneDistanceM } from './search-area';

const OPPOSITE_HEADING_PENALTY_RATE = 0.2;
const MAX_RANDOM_PENALTY_RATE = 0.15;
const PREVIOUS_LOOP_PENALTY_RATE = 0.2;
/** A loop that has more than this share of its length in common with another one looks the same to the user. */
const MAX_SHARED_RATIO = 0.75;

/** The links of a loop that the user was given before. */
export type PreviousLoop = Set<number>;

/** Matches each previous geometry of about the requested length to the indexes of the links that it runs along. */
export function findPreviousLoops(graph: RoadGraph, network: LoopNetwork, request: LoopRequest): PreviousLoop[] {
  return (request.previousGeometries ?? [])
    .map((geometry) => createPath(decodePolyline(geometry)))
    .filter(
      ({ lengthM }) => Math.min(lengthM, request.distanceM) / Math.max(lengthM, request.distanceM) > MAX_SHARED_RATIO,
    )
    .map(({ coordinates }) => {
      const vertexKeys = new Set(coordinates.map(({ lat, lon }) => getVertexKey(lat, lon)));
      const hasNode = (node: number) => vertexKeys.has(getVertexKey(graph.getNodeLat(node), graph.getNodeLon(node)));
      const links = network.links.filter(
        ({ edges }) => hasNode(graph.getStartNode(edges[0]!)) && edges.every((edge) => hasNode(graph.getEndNode(edge))),
      );
      return new Set(links.map(({ index }) => index));
    });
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
    (loop) => links.reduce((sharedM, link) => sharedM + (loop.has(link.index) ? link.lengthM : 0), 0) / lengthM,
  );
  return (Math.max(MAX_SHARED_RATIO, ...sharedRatios) - MAX_SHARED_RATIO) / (1 - MAX_SHARED_RATIO);
}

/** Rounds half away from zero, as the polyline encoder does. */
function getVertexKey(lat: number, lon: number): number {
  return Math.round(Math.abs(lat) * 1e6) * 1e8 + Math.round(Math.abs(lon) * 1e6);
}
