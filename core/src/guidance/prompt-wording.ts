import type { Manoeuvre } from '../api';
import { predictMaxTravelM, predictMinTravelM, type CarEstimate } from './car-estimate';
import {
  formatAfterPhrase,
  formatChainedClause,
  formatFullClause,
  formatLandmarkRepeatClause,
  formatOrdinalTurn,
  formatRepeatClause,
  formatSentence,
  formatShortClause,
  isIdentifiedByOrdinal,
  isTurn,
} from './instruction-text';
import {
  estimateSpeechDurationS,
  estimateUtteranceDurationS,
  MAX_UTTERANCE_DURATION_S,
  MIN_SPEECH_RATE,
} from './speech-duration';

/** The car's approach to the point that is to be announced. */
export interface Approach {
  car: CarEstimate;
  point: Manoeuvre;
  /** The following point, if it is too close to be announced separately. */
  chainedPoint: Manoeuvre | null;
  /** The previous point, while the car may still be there. The prompt must then be unusable at that junction. */
  unclearedPoint: Manoeuvre | null;
  /** Whether the driver has already heard the instruction for `point`. */
  isAnnounced: boolean;
  speechRate: number;
}

/** A driver cannot be expected to count beyond the third road. */
const MAX_SIDE_ROAD_COUNT = 2;
const COARSE_DISTANCE_STEP_M = 50;
const FINE_DISTANCE_STEP_M = 10;
const MAX_COARSE_ROUNDING_FRACTION = 0.1;
/** The shortest duration of real speech, as a fraction of the estimate. */
const MIN_DURATION_FRACTION = 0.8;

/** Returns the first prompts without a distance that would be true if spoken now, longest first. */
export function listFirstPrompts(approach: Approach): { fullTexts: string[]; shortTexts: string[] } {
  const { point } = approach;
  return {
    fullTexts: listTrueTexts(approach, isIdentifiedByOrdinal(point), (count) => formatFullClause(point, count)),
    shortTexts: [
      ...listTrueTexts(approach, isTurn(point), (count) => formatShortClause(point, count)),
      ...(point.kind === 'roundabout' ? listRepeatPrompts(approach) : []),
    ],
  };
}

/** Returns the first prompts that start with the distance and would be true if spoken now, longest first. */
export function listDistancePrompts(approach: Approach): string[] {
  const { point } = approach;
  if (point.kind === 'finish') return [formatSentence(`the route ends ${formatDistancePhrase(approach)}`)];
  // "In 150 metres, take the second road" could mean the second road after that distance.
  return listTrueTexts(approach, isIdentifiedByOrdinal(point), (count) =>
    count === 0 ? `${formatDistancePhrase(approach)}, ${formatFullClause(point, 0)}` : null,
  );
}

/** Returns a prompt that needs no count from the car's position, for a car that is level with a side road. */
export function formatUncountedPrompt(approach: Approach): string {
  const { point } = approach;
  // The distance already rules out the previous junction, so the prompt needs no lead-in.
  const junctionRoadCount = point.sideRoadOffsetsM.filter((offsetM) => offsetM >= point.offsetM).length;
  const clause = `${formatDistancePhrase(approach)}, ${formatShortClause(point, junctionRoadCount)}`;
  return listSentences({ ...approach, unclearedPoint: null }, clause).pop()!;
}

/** Returns the repeats that would be true if spoken now, longest first. */
export function listRepeatPrompts(approach: Approach): string[] {
  const { point } = approach;
  if (!isTurn(point) || point.sideRoadOffsetsM.length === 0) {
    return listTrueTexts(approach, false, () => formatRepeatClause(point));
  }
  if (isIdentifiedByOrdinal(point)) {
    return listTrueTexts(approach, true, (count) => formatOrdinalTurn(point.direction, count));
  }
  const plainTexts = listTrueTexts(approach, true, (count) => (count === 0 ? formatRepeatClause(point) : null));
  return plainTexts.length > 0 ? plainTexts : listTrueTexts(approach, false, () => formatLandmarkRepeatClause(point));
}

/** An ordinal changes the duration of speech, which decides the ordinal, so each count is tried against its own text. */
function listTrueTexts(
  approach: Approach,
  countsSideRoads: boolean,
  formatClause: (sideRoadCount: number) => string | null,
): string[] {
  const maxCount = countsSideRoads ? Math.min(MAX_SIDE_ROAD_COUNT, approach.point.sideRoadOffsetsM.length) : 0;
  const texts: string[] = [];
  for (let count = 0; count <= maxCount; count += 1) {
    const clause = formatClause(count);
    if (clause === null) continue;
    const sentences = listSentences(approach, clause).filter(isWithinDurationLimit);
    texts.push(...sentences.filter((text) => !countsSideRoads || countSideRoadsAfter(approach, text) === count));
  }
  return texts;
}

/** Completes `clause` with each wording of the chained point, longest first. */
function listSentences(approach: Approach, clause: string): string[] {
  const { point, chainedPoint } = approach;
  const firstClause = addLeadIn(approach, clause);
  if (!chainedPoint) return [formatSentence(firstClause)];
  return [formatChainedClause, formatShortClause].map((formatClause) => {
    const chainedClause = formatClause(chainedPoint, chainedPoint.sideRoadOffsetsM.length);
    const isSameAction = point.kind !== 'roundabout' && chainedClause === formatShortClause(point, 0);
    return formatSentence(`${firstClause}, then ${chainedClause}${isSameAction ? ' again' : ''}`);
  });
}

function addLeadIn({ unclearedPoint, isAnnounced }: Approach, clause: string): string {
  if (!unclearedPoint) return clause;
  // An announced point was the second half of a chain, which "then" takes up again.
  return `${isAnnounced ? 'then' : formatAfterPhrase(unclearedPoint)} ${clause}`;
}

function isWithinDurationLimit(text: string): boolean {
  return estimateSpeechDurationS(text, MIN_SPEECH_RATE) < MAX_UTTERANCE_DURATION_S;
}

/** Returns the number of side roads that are still ahead when `text` ends, or null if that is uncertain. */
function countSideRoadsAfter({ car, point, speechRate }: Approach, text: string): number | null {
  const durationS = estimateUtteranceDurationS(text, speechRate);
  const minOffsetM = car.offsetM - car.errorM + predictMinTravelM(car, durationS * MIN_DURATION_FRACTION);
  const maxOffsetM = car.offsetM + car.errorM + predictMaxTravelM(car, point.approachSpeedLimitKmh, durationS);
  const offsetsAheadM = point.sideRoadOffsetsM.filter((offsetM) => offsetM > minOffsetM);
  // A road that leaves the point's own junction stays ahead until the turn.
  return offsetsAheadM.every((offsetM) => offsetM >= Math.min(maxOffsetM, point.offsetM)) ? offsetsAheadM.length : null;
}

function formatDistancePhrase({ car, point }: Approach): string {
  const distanceM = Math.max(FINE_DISTANCE_STEP_M, point.offsetM - car.offsetM);
  const coarseDistanceM = Math.round(distanceM / COARSE_DISTANCE_STEP_M) * COARSE_DISTANCE_STEP_M;
  const fineDistanceM = Math.round(distanceM / FINE_DISTANCE_STEP_M) * FINE_DISTANCE_STEP_M;
  const isCoarseAccurate = Math.abs(coarseDistanceM - distanceM) <= distanceM * MAX_COARSE_ROUNDING_FRACTION;
  return `in ${isCoarseAccurate ? coarseDistanceM : fineDistanceM} metres`;
}
