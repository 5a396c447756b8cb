import type { Manoeuvre, RoadType, RouteFacts } from '@third-exit/core/api';
import { EdgeFlag, RoadClass, type RoadGraph } from '../graph/road-graph';
import { getStartOffsetM, type RouteTrace } from './route-trace';

export function getRoadType(graph: RoadGraph, edge: number): RoadType {
  const roadClass = graph.getRoadClass(edge);
  if (graph.hasFlag(edge, EdgeFlag.DualCarriageway)) return 'dual_carriageway';
  if (roadClass >= RoadClass.Residential) return 'residential';
  if (roadClass <= RoadClass.Primary) return 'main';
  return graph.hasFlag(edge, EdgeFlag.BuiltUp) ? 'town' : 'country';
}

export function getRouteFacts(trace: RouteTrace, points: readonly Manoeuvre[]): RouteFacts {
  const distanceByRoadTypeM = { residential: 0, town: 0, main: 0, country: 0, dual_carriageway: 0 };
  trace.edges.forEach((edge, edgeIndex) => {
    // Differences of rounded offsets add up to the rounded route distance exactly.
    const lengthM = Math.round(trace.endOffsetsM[edgeIndex]!) - Math.round(getStartOffsetM(trace, edgeIndex));
    distanceByRoadTypeM[getRoadType(trace.graph, edge)] += lengthM;
  });
  return {
    distanceByRoadTypeM,
    roundaboutCount: points.filter((point) => point.kind === 'roundabout').length,
    trafficLightCount: points.filter((point) => point.landmark === 'traffic_lights').length,
    leftTurnCount: points.filter((point) => point.kind === 'turn_left').length,
    rightTurnCount: points.filter((point) => point.kind === 'turn_right').length,
  };
}
