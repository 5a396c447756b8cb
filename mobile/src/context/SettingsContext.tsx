import { DEFAULT_SPEECH_RATE, MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@third-exit/core/guidance';
import { type PropsWithChildren, useMemo } from 'react';
import { z } from 'zod';
import { useStoredState } from '../hooks/useStoredState';
import { createStoredValue } from '../services/storage/storedValue';
import { createRequiredContext } from '../utils/createRequiredContext';

const settingsSchema = z.object({
  /** A multiple of the voice's normal speed. */
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  isReminderEnabled: z.boolean(),
});
type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = { speechRate: DEFAULT_SPEECH_RATE, isReminderEnabled: true };
export const storedSettings = createStoredValue({ scope: 'user', key: 'settings', version: 1, schema: settingsSchema });

interface SettingsContextValue {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

const [SettingsContext, useSettings] = createRequiredContext<SettingsContextValue>('SettingsContext');
export { useSettings };

export function SettingsProvider({ children }: PropsWithChildren) {
  const [settings, storeSettings] = useStoredState(storedSettings, DEFAULT_SETTINGS);
  const value = useMemo<SettingsContextValue | undefined>(
    () => settings && { settings, updateSettings: (changes) => storeSettings({ ...settings, ...changes }) },
    [settings, storeSettings],
  );
  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}
