import type { Landmark, Manoeuvre } from '@third-exit/core/api';
import { TrafficControl } from '../graph/road-graph';
import { endsAtLights, MAX_STOP_LINE_DISTANCE_M } from './junction-control';
import type { RouteTrace } from './route-trace';
import { getMovingTimeS, type SpeedConstraint } from './speed-profile';

/** The mean speed at which a car passes a feature, and the mean time for which it stands there. */
interface Delay {
  speedKmh: number;
  waitS: number;
}

type RouteDelay = Delay & SpeedConstraint;

const NO_DELAY: Delay = { speedKmh: Infinity, waitS: 0 };
/** Above zero, so that two adjacent stops give a finite time. */
const STOPPED_SPEED_KMH = 1;
const STANDSTILL: Delay = { speedKmh: STOPPED_SPEED_KMH, waitS: 0 };
const TURN_SPEED_KMH = 15;
/** The additional wait for a gap in the oncoming traffic. */
const RIGHT_TURN_WAIT_S = 3;

const DELAY_BY_LANDMARK: Partial<Record<Landmark, Delay>> = {
  traffic_lights: { speedKmh: 15, waitS: 13 },
  stop_sign: { speedKmh: STOPPED_SPEED_KMH, waitS: 4 },
  end_of_road: { speedKmh: 5, waitS: 3 },
  crossroads: { speedKmh: 10, waitS: 3 },
  roundabout: { speedKmh: 15, waitS: 3 },
  mini_roundabout: { speedKmh: 12, waitS: 2 },
};

/** Lights between junctions are mostly pedestrian crossings, which are usually green. */
const CROSSING_DELAY: Delay = { speedKmh: Infinity, waitS: 5 };

const DELAY_BY_CONTROL: Partial<Record<TrafficControl, Delay>> = {
  [TrafficControl.TrafficCalming]: { speedKmh: 20, waitS: 0 },
  [TrafficControl.TollBooth]: { speedKmh: STOPPED_SPEED_KMH, waitS: 15 },
  [TrafficControl.LevelCrossing]: { speedKmh: 25, waitS: 10 },
};

/** Returns the time in seconds that an experienced driver takes in off-peak traffic. */
export function estimateTravelTime(trace: RouteTrace, points: readonly Manoeuvre[]): number {
  const delays: RouteDelay[] = [
    { offsetM: 0, ...STANDSTILL },
    ...points.map((point) => ({ offsetM: point.offsetM, ...getPointDelay(point) })),
    ...getCrossingDelays(trace, points),
    ...getControlDelays(trace),
  ];
  return delays.reduce((totalS, delay) => totalS + delay.waitS, getMovingTimeS(trace, delays));
}

function getPointDelay({ kind, landmark }: Manoeuvre): Delay {
  if (kind === 'finish') return STANDSTILL;
  const delay = DELAY_BY_LANDMARK[landmark] ?? NO_DELAY;
  if (kind !== 'turn_left' && kind !== 'turn_right') return delay;
  return {
    speedKmh: Math.min(delay.speedKmh, TURN_SPEED_KMH),
    waitS: delay.waitS + (kind === 'turn_right' ? RIGHT_TURN_WAIT_S : 0),
  };
}

/** Returns one delay for each set of lights that belongs to no point. One set is often mapped as several nodes. */
function getCrossingDelays({ graph, edges, endOffsetsM }: RouteTrace, points: readonly Manoeuvre[]): RouteDelay[] {
  const signalisedPoints = points.filter((point) => point.landmark === 'traffic_lights');
  const belongsToPoint = (offsetM: number) =>
    signalisedPoints.some(
      (point) =>
        offsetM >= point.offsetM - MAX_STOP_LINE_DISTANCE_M && offsetM <= point.exitOffsetM + MAX_STOP_LINE_DISTANCE_M,
    );
  return endOffsetsM
    .slice(0, -1)
    .filter((offsetM, edgeIndex) => endsAtLights(graph, edges[edgeIndex]!) && !belongsToPoint(offsetM))
    .filter((offsetM, index, offsetsM) => index === 0 || offsetM - offsetsM[index - 1]! > MAX_STOP_LINE_DISTANCE_M)
    .map((offsetM) => ({ offsetM, ...CROSSING_DELAY }));
}

function getControlDelays({ graph, edges, endOffsetsM }: RouteTrace): RouteDelay[] {
  return edges.slice(0, -1).flatMap((edge, edgeIndex) => {
    const delay = DELAY_BY_CONTROL[graph.getEndControl(edge)];
    return delay ? [{ offsetM: endOffsetsM[edgeIndex]!, ...delay }] : [];
  });
}
