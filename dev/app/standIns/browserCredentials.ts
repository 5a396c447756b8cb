import type { CredentialStore } from '@third-exit/mobile/src/platform/credentials';
import { devSettings } from '../devSettings';

const TOKEN_KEY = 'dev/token';
const PROTECTED_TOKEN_KEY = 'dev/protectedToken';

function removeTokens(): void {
  localStorage.removeItem(TOKEN_KEY);
  localStorage.removeItem(PROTECTED_TOKEN_KEY);
}

/** Keeps the token in localStorage. The dev panel decides the result of each biometric prompt. */
export const browserCredentials: CredentialStore = {
  getBiometricMethod: async () => (devSettings.getValue().biometrics === 'unavailable' ? null : 'faceId'),
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  async saveToken(token) {
    removeTokens();
    localStorage.setItem(TOKEN_KEY, token);
  },
  async unlockToken() {
    const { biometrics } = devSettings.getValue();
    if (biometrics === 'fail') return { status: 'failed' };
    if (biometrics !== 'succeed') removeTokens();
    const token = localStorage.getItem(PROTECTED_TOKEN_KEY);
    return token === null ? { status: 'invalidated' } : { status: 'unlocked', token };
  },
  async protectToken(token) {
    const { biometrics } = devSettings.getValue();
    if (biometrics === 'fail' || biometrics === 'unavailable') return false;
    removeTokens();
    localStorage.setItem(PROTECTED_TOKEN_KEY, token);
    return true;
  },
  clear: async () => removeTokens(),
};
