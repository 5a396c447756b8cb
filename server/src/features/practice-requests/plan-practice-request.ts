import type { PracticeRequest, PracticeRequestBody, User } from '@third-exit/core/api';
import { interpretPracticeRequest } from '@third-exit/core/practice';
import { ApiError } from '../../http/api-error';
import type { Geocoder } from '../../places/geocoder';
import { resolveStart, type LoopStart } from './resolve-start';

export interface PracticePlan extends Pick<PracticeRequest, 'parsed' | 'notices'> {
  start: LoopStart;
}

/** Interprets the body and resolves the start. It throws for a request that is invalid. */
export function planPracticeRequest(
  geocoder: Geocoder,
  user: Pick<User, 'town'>,
  body: PracticeRequestBody,
): PracticePlan {
  const isKnownPlace = (text: string) => geocoder.findPlace(text, user.town) !== null;
  const { place, notices, ...options } = interpretPracticeRequest(body, isKnownPlace);
  if (options.skill === 'dual_carriageways' && options.avoid.includes('dual_carriageways')) {
    throw new ApiError('conflicting_options', 'skill and avoid cannot both be dual_carriageways');
  }
  const start = resolveStart(geocoder, { position: body.start, place, userTown: user.town });
  return { parsed: { place: start.place, ...options }, start, notices };
}
