import type { LocationFix } from '@third-exit/core/motion';

/** `granted` means precise location. `disabled` means that location is switched off for the whole phone. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the page of the phone's settings on which the user can change `access` to `granted`. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Reports fixes while the app is in the foreground. Returns a function that ends the subscription. */
  watchPosition(onFix: (fix: LocationFix) => void): () => void;
  /**
   * Reports batches of fixes, oldest first, also with the screen locked. `onError` is called when background
   * updates cannot start. Returns a function that ends the subscription.
   */
  trackPosition(onFixes: (fixes: LocationFix[]) => void, onError: (error: unknown) => void): () => void;
}
