import { buildPath } from '../../../src/routing/build-path';
import { createAsciiMap, type AsciiMapOptions } from '../../support/ascii-map';

export const ONE_WAY = { oneway: 'yes' };
export const RING = { junction: 'roundabout' };
export const PRIMARY = { highway: 'primary' };
export const TRAFFIC_LIGHTS = { highway: 'traffic_signals' };
export const PEDESTRIAN_LIGHTS = { highway: 'crossing', crossing: 'traffic_signals' };

/** Imports the map and builds the route through `waypointLetters`. */
export async function buildRoute(options: AsciiMapOptions, waypointLetters: string) {
  const map = await createAsciiMap(options);
  const result = buildPath(map.graph, { waypoints: [...waypointLetters].map(map.getCoordinate), avoid: [] });
  if (result.status !== 'built') throw new Error(`buildPath returned "${result.status}" for "${waypointLetters}"`);
  return result.route;
}

/** Returns the route's points without the finish. */
export async function getPoints(options: AsciiMapOptions, waypointLetters: string) {
  return (await buildRoute(options, waypointLetters)).points.slice(0, -1);
}

export async function getPrompts(options: AsciiMapOptions, waypointLetters: string) {
  return (await getPoints(options, waypointLetters)).map((point) => point.promptText);
}
