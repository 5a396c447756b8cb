import type { Landmark, Manoeuvre } from '@third-exit/core/api';
import { TrafficControl } from '../graph/road-graph';
import { MAX_STOP_LINE_DISTANCE_M } from './junction-control';
import type { RouteTrace } from './route-trace';
import { getMovingTimeS } from './speed-profile';

/** The speed at which a car passes a feature, and the mean time for which it stands there. */
interface Delay {
  speedKmh: number;
  waitS: number;
}

const NO_DELAY: Delay = { speedKmh: Infinity, waitS: 0 };
const STANDSTILL: Delay = { speedKmh: 1, waitS: 0 };
const TURN_SPEED_KMH = 15;
/** The additional wait for a gap in the oncoming traffic. */
const RIGHT_TURN_WAIT_S = 3;

const DELAY_BY_LANDMARK: Partial<Record<Landmark, Delay>> = {
  traffic_lights: { speedKmh: 15, waitS: 13 },
  stop_sign: { speedKmh: 1, waitS: 4 },
  end_of_road: { speedKmh: 5, waitS: 3 },
  crossroads: { speedKmh: 10, waitS: 3 },
  roundabout: { speedKmh: 15, waitS: 3 },
  mini_roundabout: { speedKmh: 12, waitS: 2 },
};

/** The delay at a control that belongs to no route point. */
const DELAY_BY_CONTROL: Partial<Record<TrafficControl, Delay>> = {
  [TrafficControl.TrafficLights]: { speedKmh: 30, waitS: 6 },
  [TrafficControl.PedestrianLights]: { speedKmh: Infinity, waitS: 3 },
  [TrafficControl.TrafficCalming]: { speedKmh: 20, waitS: 0 },
  [TrafficControl.TollBooth]: { speedKmh: 1, waitS: 15 },
  [TrafficControl.LevelCrossing]: { speedKmh: 25, waitS: 10 },
};

/** Returns the time in seconds that an experienced driver takes in light traffic. */
export function estimateTravelTime(trace: RouteTrace, points: readonly Manoeuvre[]): number {
  const delays = [
    { offsetM: 0, ...STANDSTILL },
    ...points.map((point) => ({ offsetM: point.offsetM, ...getPointDelay(point) })),
    ...trace.edges.flatMap((edge, edgeIndex) => {
      const offsetM = trace.endOffsetsM[edgeIndex]!;
      const delay = DELAY_BY_CONTROL[trace.graph.getEndControl(edge)];
      return delay && !isAtSignalisedPoint(points, offsetM) ? [{ offsetM, ...delay }] : [];
    }),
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

function isAtSignalisedPoint(points: readonly Manoeuvre[], offsetM: number): boolean {
  return points.some(
    (point) =>
      point.landmark === 'traffic_lights' &&
      offsetM >= point.offsetM - MAX_STOP_LINE_DISTANCE_M &&
      offsetM <= point.exitOffsetM + MAX_STOP_LINE_DISTANCE_M,
  );
}
