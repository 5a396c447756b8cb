import { DEFAULT_SPEECH_RATE, MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@third-exit/core/guidance';
import { Button, Section, SliderField, SwitchRow } from '../../components/ui';
import { useSettings } from '../../context/SettingsContext';
import { useSpeakText } from '../../hooks/useSpeakText';

const SAMPLE_PROMPT = 'At the roundabout, turn right, third exit.';

// The slider works in whole percent, because its native side rounds fractions to single precision.
function toPercent(speechRate: number): number {
  return Math.round(speechRate * 100);
}

function formatSpeechRate(speechRate: number): string {
  const differencePercent = toPercent(speechRate - DEFAULT_SPEECH_RATE);
  if (differencePercent === 0) return 'Normal';
  return `${Math.abs(differencePercent)}% ${differencePercent < 0 ? 'slower' : 'faster'}`;
}

export function VoiceSection() {
  const { settings, updateSettings } = useSettings();
  const speakText = useSpeakText();
  return (
    <Section title="Spoken prompts">
      <SliderField
        label="Voice speed"
        labelVariant="body"
        valueText={formatSpeechRate(settings.speechRate)}
        value={toPercent(settings.speechRate)}
        minimumValue={toPercent(MIN_SPEECH_RATE)}
        maximumValue={toPercent(MAX_SPEECH_RATE)}
        step={5}
        onValueChange={(percent) => updateSettings({ speechRate: Math.round(percent) / 100 })}
      />
      <Button
        label="Play a sample"
        variant="secondary"
        icon="volume-high-outline"
        onPress={() => speakText(SAMPLE_PROMPT)}
      />
      <SwitchRow
        title="Basics reminder"
        subtitle="Says “Mirrors, signal, position”."
        value={settings.isReminderEnabled}
        onChange={(isReminderEnabled) => updateSettings({ isReminderEnabled })}
      />
    </Section>
  );
}
