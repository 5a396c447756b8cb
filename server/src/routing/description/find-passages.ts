import { EdgeFlag } from '../graph/road-graph';
import { findJunctionPassage } from './find-junction-passage';
import type { Passage, RoundaboutPassage } from './passage';
import { endsAtRoundabout } from './road-sections';
import { crossesRing } from './roundabout-arms';
import type { RouteTrace } from './route-trace';

/** Returns every roundabout and junction that the route passes through, in order, announced or not. */
export function findPassages(trace: RouteTrace): Passage[] {
  const passages: Passage[] = [];
  let edgeIndex = 0;
  while (edgeIndex < trace.edges.length - 1) {
    const passage = entersRoundabout(trace, edgeIndex)
      ? findRoundaboutPassage(trace, edgeIndex)
      : findJunctionPassage(trace, edgeIndex, passages.at(-1));
    if (passage) passages.push(passage);
    edgeIndex = passage?.exitIndex ?? edgeIndex + 1;
  }
  return passages;
}

function entersRoundabout({ graph, edges }: RouteTrace, edgeIndex: number): boolean {
  const edge = edges[edgeIndex]!;
  return (
    endsAtRoundabout(graph, edge) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout) &&
    !crossesRing(graph, edge, edges[edgeIndex + 1]!)
  );
}

/** Returns null when the route finishes on the ring. */
function findRoundaboutPassage({ graph, edges }: RouteTrace, approachIndex: number): RoundaboutPassage | null {
  let exitIndex = approachIndex + 1;
  while (exitIndex < edges.length && graph.hasFlag(edges[exitIndex]!, EdgeFlag.Roundabout)) exitIndex += 1;
  return exitIndex < edges.length ? { type: 'roundabout', approachIndex, exitIndex } : null;
}
