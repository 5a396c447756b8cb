import { SKILLS } from '@third-exit/core/api';
import { buildLoop } from './build-loop';
import { buildPath } from './build-path';
import { createRoadGraph } from './graph/create-road-graph';
import { getNodeCoordinate, type RoadGraph } from './graph/road-graph';
import type { RoadGraphArrays } from './graph/road-graph-arrays';
import type { LoopRequest, PathRequest, RouteBuildResult } from './route-builder';

const WARM_UP_LOOP_COUNT = 96;
const WARM_UP_LOOP_LENGTH_M = 6000;
const WARM_UP_TIMEOUT_MS = 1500;

export type RouteTask =
  { kind: 'loop'; request: LoopRequest } | { kind: 'path'; request: PathRequest } | { kind: 'warm_up' };

export function createTaskHandler(graphArrays: RoadGraphArrays): (task: RouteTask) => RouteBuildResult {
  const graph = createRoadGraph(graphArrays);
  return (task) => {
    switch (task.kind) {
      case 'loop':
        return buildLoop(graph, task.request);
      case 'path':
        return buildPath(graph, task.request);
      case 'warm_up':
        return buildWarmUpLoops(graph);
    }
  };
}

/** Builds loops for every skill across the map, so that V8 optimises each branch. Returns the last result. */
function buildWarmUpLoops(graph: RoadGraph): RouteBuildResult {
  const deadlineMs = performance.now() + WARM_UP_TIMEOUT_MS;
  let result: RouteBuildResult = { status: 'route_not_built' };
  for (let index = 0; index < WARM_UP_LOOP_COUNT && performance.now() < deadlineMs; index += 1) {
    result = buildLoop(graph, {
      start: getNodeCoordinate(graph, Math.floor((graph.nodeCount * index) / WARM_UP_LOOP_COUNT)),
      distanceM: WARM_UP_LOOP_LENGTH_M,
      skill: SKILLS[index % SKILLS.length]!,
      avoid: ['motorways'],
      seed: index,
      previousGeometries: result.status === 'built' ? [result.route.geometry] : [],
    });
  }
  return result;
}
