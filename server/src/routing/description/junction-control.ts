import { EdgeFlag, TrafficControl } from '../graph/road-graph';
import { getStartOffsetM, type JunctionSpan, type RouteTrace } from './route-trace';

/** The greatest distance from a stop line to the junction that it controls. */
export const MAX_STOP_LINE_DISTANCE_M = 40;
const CONTROLS_BY_PRECEDENCE = [TrafficControl.TrafficLights, TrafficControl.StopSign, TrafficControl.YieldSign];

/** Returns the lights or sign that the driver meets at a junction. `previous` is the street junction before it. */
export function findJunctionControl(
  trace: RouteTrace,
  span: JunctionSpan,
  previous: JunctionSpan | undefined,
): TrafficControl {
  const { graph, edges, endOffsetsM } = trace;
  const controls = edges.slice(span.approachIndex, span.exitIndex).map((edge) => graph.getEndControl(edge));
  const previousExitOffsetM = previous ? getStartOffsetM(trace, previous.exitIndex) : -Infinity;
  for (let edgeIndex = span.approachIndex - 1; edgeIndex >= (previous?.exitIndex ?? 0); edgeIndex -= 1) {
    const distanceM = endOffsetsM[span.approachIndex]! - endOffsetsM[edgeIndex]!;
    if (distanceM > MAX_STOP_LINE_DISTANCE_M) break;
    // On a two-way road, a stop line that is nearer to the previous junction faces the oncoming traffic.
    const isNearerToPrevious = endOffsetsM[edgeIndex]! - previousExitOffsetM < distanceM;
    if (isNearerToPrevious && !graph.hasFlag(edges[edgeIndex]!, EdgeFlag.OneWay)) break;
    controls.push(graph.getEndControl(edges[edgeIndex]!));
  }
  return CONTROLS_BY_PRECEDENCE.find((control) => controls.includes(control)) ?? TrafficControl.None;
}
