import type { BiometricMethod } from '../platform/credentials';

/** Each label completes "Sign in with ...". */
export const BIOMETRIC_LABELS: Record<BiometricMethod, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  androidBiometrics: 'fingerprint or face',
};
