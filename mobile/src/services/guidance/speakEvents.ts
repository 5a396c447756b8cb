import { type GuidanceEvent, isUtterance, isUtteranceOutdated } from '@third-exit/core/guidance';
import type { SpeechQueue } from '../speech/speechQueue';

/** Queues the utterances among `events`. */
export function speakEvents(queue: SpeechQueue, events: readonly GuidanceEvent[], rate: number): void {
  for (const utterance of events.filter(isUtterance)) {
    queue.enqueue({
      text: utterance.text,
      rate,
      durationMs: utterance.durationMs,
      isOutdated: (waitedMs) => isUtteranceOutdated(utterance, waitedMs),
    });
  }
}
