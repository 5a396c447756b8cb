import { SKILLS } from '@third-exit/core/api';
import { ROUTE_THREAD_COUNT } from './create-route-builder';
import { getNodeCoordinate, type RoadGraph } from './graph/road-graph';
import type { RouteBuilder } from './route-builder';

const LOOP_COUNT = 120;
const LOOP_LENGTHS_M = [3000, 40_000, 6000, 4000, 10_000, 3000, 5000];
/** Bounds the delay to the server's start. It includes the time in which a thread loads its modules. */
const TIMEOUT_MS = 1800;

/** Builds and discards loops on every thread, because a search is several times slower until V8 has optimised it. */
export async function warmUpRouteBuilder(routeBuilder: RouteBuilder, graph: RoadGraph): Promise<void> {
  await Promise.all(Array.from({ length: ROUTE_THREAD_COUNT }, () => buildSampleLoops(routeBuilder, graph)));
}

/** Varies every field, since V8 discards optimised code at the first input of a kind that it has not seen. */
async function buildSampleLoops(routeBuilder: RouteBuilder, graph: RoadGraph): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  let previousGeometries: string[] = [];
  for (let index = 0; index < LOOP_COUNT && performance.now() < deadlineMs; index += 1) {
    const result = await routeBuilder.buildLoop({
      start: getNodeCoordinate(graph, Math.floor((graph.nodeCount * index) / LOOP_COUNT)),
      distanceM: LOOP_LENGTHS_M[index % LOOP_LENGTHS_M.length]!,
      skill: SKILLS[index % (SKILLS.length + 1)] ?? null,
      avoid: ['motorways'],
      seed: index,
      previousGeometries,
    });
    if (result.status === 'built') previousGeometries = [result.route.geometry, ...previousGeometries.slice(0, 2)];
  }
}
