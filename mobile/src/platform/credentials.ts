/** Android chooses the sensor itself, so the app names none there. */
export type BiometricMethod = 'faceId' | 'touchId' | 'androidBiometrics';

export type UnlockResult =
  | { status: 'unlocked'; token: string }
  /** The user cancelled or was not recognised. The token is still stored. */
  | { status: 'failed' }
  /** The enrolled biometrics changed, which destroys the token. */
  | { status: 'invalidated' };

/** Holds one bearer token, either plain or behind biometrics. Saving in one form removes the other. */
export interface CredentialStore {
  /** Resolves to null when the phone has no enrolled biometrics that can protect a token. */
  getBiometricMethod(): Promise<BiometricMethod | null>;
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  /** Shows one biometric prompt. */
  unlockToken(): Promise<UnlockResult>;
  /** Shows one biometric prompt. Resolves to false, and changes nothing, when that prompt fails. */
  protectToken(token: string): Promise<boolean>;
  clear(): Promise<void>;
}
