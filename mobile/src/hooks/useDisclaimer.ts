import type { User } from '@third-exit/core/api';
import { useEffect } from 'react';
import { DISCLAIMER_VERSION, storedAcceptance } from '../services/auth/disclaimer';
import { useStoredState } from './useStoredState';

const NO_ACCEPTANCE = { disclaimerVersion: 0, isRecorded: false };

/** Returns whether the person using the phone has accepted the current disclaimer. `user` is null when signed out. */
export function useDisclaimer(user: User | null) {
  const [acceptance, storeAcceptance] = useStoredState(storedAcceptance, NO_ACCEPTANCE);
  const isAcceptedOnPhone = acceptance?.disclaimerVersion === DISCLAIMER_VERSION;
  const isAcceptedByUser = user !== null && user.disclaimerVersion >= DISCLAIMER_VERSION;
  const isAwaitingRecord = isAcceptedOnPhone && !acceptance.isRecorded;

  useEffect(() => {
    if (isAwaitingRecord && isAcceptedByUser)
      storeAcceptance({ disclaimerVersion: DISCLAIMER_VERSION, isRecorded: true });
  }, [isAwaitingRecord, isAcceptedByUser, storeAcceptance]);

  return {
    isLoading: acceptance === undefined,
    isAccepted: isAcceptedOnPhone && (user === null || isAcceptedByUser || isAwaitingRecord),
    acceptDisclaimer: () => storeAcceptance({ disclaimerVersion: DISCLAIMER_VERSION, isRecorded: false }),
  };
}
