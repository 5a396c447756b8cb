import { type PropsWithChildren, useEffect, useState } from 'react';
import { useAdapters } from '../platform/adapters';
import { createSpeechQueue, type SpeechQueue } from '../services/speech/speechQueue';
import { createRequiredContext } from '../utils/createRequiredContext';

const [SpeechContext, useSpeechQueue] = createRequiredContext<SpeechQueue>('SpeechContext');
export { useSpeechQueue };

/** Provides the one queue through which every screen speaks. */
export function SpeechProvider({ children }: PropsWithChildren) {
  const { speech, crashReporter } = useAdapters();
  const [queue] = useState(() => createSpeechQueue(speech, crashReporter));

  useEffect(() => {
    // Android's engine takes seconds to start, which would delay the first utterance.
    void speech.prepareVoice();
    return () => queue.clear();
  }, [speech, queue]);

  return <SpeechContext value={queue}>{children}</SpeechContext>;
}
