import { SKILLS } from '@third-exit/core/api';
import { buildLoop } from './build-loop';
import { buildPath } from './build-path';
import { createRoadGraph } from './graph/create-road-graph';
import { getNodeCoordinate, type RoadGraph } from './graph/road-graph';
import type { RoadGraphArrays } from './graph/road-graph-arrays';
import type { LoopRequest, PathRequest, RouteBuildResult } from './route-builder';

const WARM_UP_LOOP_COUNT = 48;
const WARM_UP_LOOP_LENGTH_M = 8000;
const WARM_UP_TIMEOUT_MS = 1000;

export type RouteTask = { kind: 'loop'; request: LoopRequest } | { kind: 'path'; request: PathRequest };

export function createTaskHandler(graphArrays: RoadGraphArrays): (task: RouteTask) => RouteBuildResult {
  const graph = createRoadGraph(graphArrays);
  warmUpSearch(graph);
  return (task) => (task.kind === 'loop' ? buildLoop(graph, task.request) : buildPath(graph, task.request));
}

/** Builds and discards loops, because a search is several times slower until V8 has optimised it. */
function warmUpSearch(graph: RoadGraph): void {
  const deadlineMs = performance.now() + WARM_UP_TIMEOUT_MS;
  for (let index = 0; index < WARM_UP_LOOP_COUNT && performance.now() < deadlineMs; index += 1) {
    const start = getNodeCoordinate(graph, Math.floor((graph.nodeCount * index) / WARM_UP_LOOP_COUNT));
    const skill = SKILLS[index % SKILLS.length]!;
    buildLoop(graph, { start, distanceM: WARM_UP_LOOP_LENGTH_M, skill, avoid: [], seed: index });
  }
}
