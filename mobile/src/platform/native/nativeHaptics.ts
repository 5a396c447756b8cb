import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticsAdapter } from '../haptics';

// On Android, impactAsync and selectionAsync drive the vibrator and ignore the user's touch feedback setting.
function playHaptic(androidType: Haptics.AndroidHaptics, playOnIos: () => Promise<void>): void {
  const playback = Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(androidType) : playOnIos();
  // A missed haptic has no consequence.
  playback.catch(() => {});
}

export const nativeHaptics: HapticsAdapter = {
  playImpact: () =>
    playHaptic(Haptics.AndroidHaptics.Virtual_Key, () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playSelection: () => playHaptic(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
};
