import { estimateSpeechDurationS } from '@third-exit/core/guidance';
import { useCallback } from 'react';
import { useSettings } from '../context/SettingsContext';
import { useSpeechQueue } from '../context/SpeechContext';

/** Returns a function that speaks a sample in place of any earlier one. `rate` defaults to the voice speed setting. */
export function useSpeakText(): (text: string, rate?: number) => void {
  const queue = useSpeechQueue();
  const { speechRate } = useSettings().settings;

  return useCallback(
    (text, rate = speechRate) => {
      queue.clear();
      queue.enqueue({ text, rate, durationMs: estimateSpeechDurationS(text, rate) * 1000 });
    },
    [queue, speechRate],
  );
}
