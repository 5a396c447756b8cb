import type { MessageType } from './messages';

export type PromptType = 'first_prompt' | 'repeat_prompt';

/** An event that is spoken. */
export interface Utterance {
  type: PromptType | MessageType;
  /** Device time at which speech is expected to start. Only a reminder's is later than its update. */
  timeMs: number;
  text: string;
  /** Estimated time from `timeMs` to the end of speech. */
  durationMs: number;
  /** The longest wait, from the update that emitted the utterance, after which it may still start. */
  maxDelayMs: number;
  /** The point that a prompt or reminder belongs to. */
  seq?: number;
  /** Later points that the prompt also announces. */
  chainedSeqs?: number[];
}

export interface ProgressEvent {
  type: 'point_passed' | 'rejoined';
  timeMs: number;
  /** The point that was passed, or at which guidance resumes. */
  seq: number;
}

export type GuidanceEvent = Utterance | ProgressEvent;

export function isUtterance(event: GuidanceEvent): event is Utterance {
  return 'text' in event;
}

/** Returns whether a speech queue must drop an utterance that has waited `waitedMs` since it was emitted. */
export function isUtteranceOutdated({ maxDelayMs }: Pick<Utterance, 'maxDelayMs'>, waitedMs: number): boolean {
  return waitedMs > maxDelayMs;
}
