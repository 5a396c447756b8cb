import type { PropsWithChildren } from 'react';
import { MotionProvider } from './MotionContext';
import { SessionOutboxProvider } from './SessionOutboxContext';
import { SpeechProvider } from './SpeechContext';

export function DrivingProviders({ children }: PropsWithChildren) {
  return (
    <MotionProvider>
      <SpeechProvider>
        <SessionOutboxProvider>{children}</SessionOutboxProvider>
      </SpeechProvider>
    </MotionProvider>
  );
}
