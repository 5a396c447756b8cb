import type { PropsWithChildren } from 'react';
import { SignedInContext } from '../context/AuthContext';
import { DrivingProviders } from '../context/DrivingProviders';
import { OfflineProvider } from '../context/OfflineContext';
import { QueryProvider } from '../context/QueryProvider';
import { SettingsProvider } from '../context/SettingsContext';
import type { SignedInState } from '../services/auth/authStore';

/** Holds all in-memory state of one sign-in, so that unmounting it leaves nothing for the next user. */
export function SignedInProviders({ state, children }: PropsWithChildren<{ state: SignedInState }>) {
  return (
    <SignedInContext value={state}>
      <QueryProvider>
        <SettingsProvider>
          <OfflineProvider>
            <DrivingProviders>{children}</DrivingProviders>
          </OfflineProvider>
        </SettingsProvider>
      </QueryProvider>
    </SignedInContext>
  );
}
