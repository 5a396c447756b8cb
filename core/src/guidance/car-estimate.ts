import { convertKmhToMps } from '../geo';
import type { Track } from './track';

/** The car's position along the route at the present time, which may be later than the last fix. */
export interface CarEstimate {
  track: Track;
  offsetM: number;
  speedMps: number;
  errorM: number;
}

/** The longest time without a fix for which the position is extrapolated. */
export const MAX_EXTRAPOLATION_S = 12;

const ACCELERATION_MPS2 = 1.5;
const DECELERATION_MPS2 = 1.5;
/** The change of speed that the position error allows for while there are no fixes. */
const UNOBSERVED_ACCELERATION_MPS2 = 1;
const MIN_CRUISE_SPEED_MPS = 6;
const MAX_CRUISE_SPEED_CHANGE_MPS = 2.5;

export function estimateCar(track: Track, fixAgeS: number): CarEstimate {
  const speedMps = Math.max(0, track.speedMps);
  return {
    track,
    offsetM: track.offsetM + speedMps * fixAgeS,
    speedMps,
    errorM: track.errorM + (UNOBSERVED_ACCELERATION_MPS2 * fixAgeS ** 2) / 2,
  };
}

/** Returns the distance covered in `durationS` if the car accelerates towards the speed limit. */
export function predictMaxTravelM({ speedMps }: CarEstimate, speedLimitKmh: number, durationS: number): number {
  const speedGainMps = Math.max(0, convertKmhToMps(speedLimitKmh) - speedMps);
  const accelerationS = Math.min(durationS, speedGainMps / ACCELERATION_MPS2);
  return speedMps * durationS + ACCELERATION_MPS2 * accelerationS * (durationS - accelerationS / 2);
}

/** Returns the distance covered in `durationS` if the car brakes gently. */
export function predictMinTravelM({ speedMps }: CarEstimate, durationS: number): number {
  const brakingS = Math.min(durationS, speedMps / DECELERATION_MPS2);
  return speedMps * brakingS - (DECELERATION_MPS2 * brakingS ** 2) / 2;
}

/** Returns whether the car has held a steady speed, which a learner often does well below the limit. */
export function isCruising({ speedMps, track }: CarEstimate): boolean {
  return speedMps >= MIN_CRUISE_SPEED_MPS && track.speedVariationMps <= MAX_CRUISE_SPEED_CHANGE_MPS;
}
