import { buildLoop } from './build-loop';
import { buildPath } from './build-path';
import { createRoadGraph } from './graph/create-road-graph';
import type { RoadGraphArrays } from './graph/road-graph-arrays';
import type { LoopRequest, PathRequest, RouteBuildResult } from './route-builder';

export type RouteTask = { kind: 'loop'; request: LoopRequest } | { kind: 'path'; request: PathRequest };

export function createTaskHandler(graphArrays: RoadGraphArrays): (task: RouteTask) => RouteBuildResult {
  const graph = createRoadGraph(graphArrays);
  return (task) => (task.kind === 'loop' ? buildLoop(graph, task.request) : buildPath(graph, task.request));
}
