import type { BiometricMethod, CredentialStore, UnlockResult } from '../../../src/platform/credentials';

export function createFakeCredentials() {
  const credentials = {
    plainToken: null as string | null,
    protectedToken: null as string | null,
    biometricMethod: 'faceId' as BiometricMethod | null,
    /** The outcome of each biometric prompt. */
    isUserRecognized: true,
    promptCount: 0,

    getBiometricMethod: async () => credentials.biometricMethod,
    readToken: async () => credentials.plainToken,
    async saveToken(token: string) {
      credentials.plainToken = token;
      credentials.protectedToken = null;
    },
    async unlockToken(): Promise<UnlockResult> {
      if (credentials.protectedToken === null) return { status: 'invalidated' };
      credentials.promptCount += 1;
      return credentials.isUserRecognized
        ? { status: 'unlocked', token: credentials.protectedToken }
        : { status: 'failed' };
    },
    async protectToken(token: string) {
      credentials.promptCount += 1;
      if (!credentials.isUserRecognized) return false;
      credentials.plainToken = null;
      credentials.protectedToken = token;
      return true;
    },
    async clear() {
      credentials.plainToken = null;
      credentials.protectedToken = null;
    },
  };
  return credentials satisfies CredentialStore;
}
