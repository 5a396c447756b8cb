import type { Direction, Landmark, Manoeuvre } from '../api';

export type Instruction = Pick<Manoeuvre, 'kind' | 'direction' | 'landmark' | 'exitNumber'> &
  Partial<Pick<Manoeuvre, 'turnAngleDeg'>>;

const MIN_SHARP_ANGLE_DEG = 130;

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

const ACTIONS: Record<Direction, string> = {
  left: 'turn left',
  right: 'turn right',
  straight: 'go straight ahead',
  keep_left: 'keep left',
  keep_right: 'keep right',
  back: 'go all the way round',
};

const SHORT_ACTIONS: Record<Direction, string> = { ...ACTIONS, straight: 'straight ahead', back: 'all the way round' };

const DIRECTION_WORDS: Record<Direction, string> = {
  left: 'left',
  right: 'right',
  straight: 'straight',
  keep_left: 'left',
  keep_right: 'right',
  back: 'around',
};

const LANDMARK_PHRASES: Record<Landmark, string> = {
  roundabout: 'at the roundabout',
  mini_roundabout: 'at the mini-roundabout',
  traffic_lights: 'at the traffic lights',
  end_of_road: 'at the end of the road',
  stop_sign: 'at the stop sign',
  crossroads: 'at the crossroads',
  fork: 'at the fork',
  side_road: 'at the junction',
  slip_road: 'at the junction',
  none: 'at the junction',
};

/** The short names of the landmarks that no side road on the approach could be mistaken for. */
const DISTINCT_LANDMARK_NAMES: Partial<Record<Landmark, string>> = {
  traffic_lights: 'traffic lights',
  end_of_road: 'road ends',
  stop_sign: 'stop sign',
};

/** Returns a point's instruction. `sideRoadCount` is the number of roads still to pass on the side of the turn. */
export function formatInstruction(instruction: Instruction, sideRoadCount = 0): string {
  return formatSentence(formatFullClause(instruction, sideRoadCount));
}

export function formatSentence(clause: string): string {
  return `${clause.charAt(0).toUpperCase()}${clause.slice(1)}.`;
}

/** Returns whether the driver could obey the instruction at a side road. */
export function isTurn({ kind, direction }: Instruction): boolean {
  return kind !== 'roundabout' && kind !== 'finish' && (direction === 'left' || direction === 'right');
}

/** Returns whether the full clause identifies the junction by counting side roads rather than by a landmark. */
export function isIdentifiedByOrdinal(instruction: Instruction): boolean {
  return isTurn(instruction) && !DISTINCT_LANDMARK_NAMES[instruction.landmark];
}

/** Returns the wording of a first prompt. */
export function formatFullClause(instruction: Instruction, sideRoadCount: number): string {
  const { kind, direction, landmark, exitNumber } = instruction;
  const side = DIRECTION_WORDS[direction];
  if (kind === 'finish') return 'the route ends ahead';
  if (kind === 'roundabout') {
    const landmarkPhrase = LANDMARK_PHRASES[landmark === 'mini_roundabout' ? landmark : 'roundabout'];
    return `${landmarkPhrase}, ${ACTIONS[direction]}${formatExitSuffix(exitNumber)}`;
  }
  const isSharp = isTurn(instruction) && Math.abs(instruction.turnAngleDeg ?? 0) >= MIN_SHARP_ANGLE_DEG;
  if (isIdentifiedByOrdinal(instruction) && (sideRoadCount > 0 || landmark === 'side_road')) {
    return `take the ${formatRoadOrdinal(sideRoadCount)} road on the ${side}${isSharp ? ', a sharp turn' : ''}`;
  }
  const action = isSharp ? `turn sharp ${side}` : ACTIONS[direction];
  if (landmark !== 'slip_road' || direction === 'straight') return `${LANDMARK_PHRASES[landmark]}, ${action}`;
  return isTurn(instruction) ? `take the slip road and ${action}` : `take the slip road on the ${side}`;
}

/** Returns the wording of the second point of a chain, which follows "then". */
export function formatChainedClause(instruction: Instruction, sideRoadCount: number): string {
  const { kind, direction, landmark, exitNumber } = instruction;
  if (kind === 'roundabout') return `${ACTIONS[direction]} at the next roundabout${formatExitSuffix(exitNumber)}`;
  if (kind === 'finish' || !DISTINCT_LANDMARK_NAMES[landmark]) return formatShortClause(instruction, sideRoadCount);
  return `${ACTIONS[direction]} ${landmark === 'traffic_lights' ? 'at the next lights' : LANDMARK_PHRASES[landmark]}`;
}

/** Returns the shortest wording that a driver can follow without having heard another. */
export function formatShortClause(instruction: Instruction, sideRoadCount: number): string {
  const { kind, direction, exitNumber } = instruction;
  if (kind === 'finish') return 'the route ends';
  if (kind === 'roundabout') return `${SHORT_ACTIONS[direction]} at the roundabout${formatExitSuffix(exitNumber)}`;
  if (isTurn(instruction) && sideRoadCount > 0) return `take the ${formatOrdinalTurn(direction, sideRoadCount)}`;
  return formatRepeatClause(instruction);
}

/** Returns the two or three words of a repeat. */
export function formatRepeatClause({ kind, direction, exitNumber }: Instruction): string {
  const hasExit = kind === 'roundabout' && exitNumber !== null;
  return hasExit ? `${DIRECTION_WORDS[direction]}${formatExitSuffix(exitNumber)}` : SHORT_ACTIONS[direction];
}

/** Returns a repeat that cannot be obeyed at a side road, for a turn that is not identified by an ordinal. */
export function formatLandmarkRepeatClause({ direction, landmark }: Instruction): string {
  return `${DISTINCT_LANDMARK_NAMES[landmark]}, ${DIRECTION_WORDS[direction]}`;
}

/** Returns the words that defer a following clause until the driver has completed `instruction`. */
export function formatAfterPhrase(instruction: Instruction): string {
  if (instruction.kind === 'roundabout') return 'after this roundabout,';
  return isTurn(instruction) ? 'after this turn,' : 'after this junction,';
}

/** Returns "next left", "second right" and so on. */
export function formatOrdinalTurn(direction: Direction, sideRoadCount: number): string {
  return `${formatRoadOrdinal(sideRoadCount)} ${DIRECTION_WORDS[direction]}`;
}

function formatRoadOrdinal(sideRoadCount: number): string {
  return sideRoadCount === 0 ? 'next' : formatOrdinal(sideRoadCount + 1);
}

function formatExitSuffix(exitNumber: number | null): string {
  return exitNumber === null ? '' : `, ${formatOrdinal(exitNumber)} exit`;
}

function formatOrdinal(value: number): string {
  return ORDINALS[value - 1] ?? `${value}th`;
}
