import { StyleSheet, View } from 'react-native';
import { NO_VOICE_MESSAGE } from '../../services/speech/speechMessages';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText, FeedbackPressable, Icon, type IconName } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

/** The notice lies in a fixed bar, which must leave room for the screen's content at large text sizes. */
const MAX_NOTICE_FONT_SCALE = 1.4;

const NOTICES = {
  denied: {
    icon: 'location-outline',
    message: 'A drive needs your location to time the prompts.',
  },
  approximate: {
    icon: 'location-outline',
    message: 'A drive needs precise location to time the prompts.',
  },
  disabled: {
    icon: 'location-outline',
    message: 'Location is off. A drive needs it to time the prompts.',
  },
  notParked: { icon: 'car-outline', message: 'A drive can start once the car has been still for 10 seconds.' },
  noVoice: { icon: 'volume-mute-outline', message: NO_VOICE_MESSAGE },
} satisfies Record<string, { icon: IconName; message: string }>;

export type DriveBlocker = keyof typeof NOTICES;

interface StartDriveNoticeProps {
  blocker: DriveBlocker;
  /** Makes the whole notice a link to the phone's settings. */
  onOpenSettings?: () => void;
}

export function StartDriveNotice({ blocker, onOpenSettings }: StartDriveNoticeProps) {
  const { icon, message } = NOTICES[blocker];
  useAnnouncement(message);

  const content = (
    <>
      <Icon name={icon} />
      <AppText variant="caption" maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE} style={styles.message}>
        {message}{' '}
        {onOpenSettings && (
          <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE} style={styles.link}>
            Open&nbsp;settings
          </AppText>
        )}
      </AppText>
    </>
  );
  if (!onOpenSettings) return <View style={styles.notice}>{content}</View>;

  return (
    <FeedbackPressable onPress={() => onOpenSettings()} style={styles.notice}>
      {content}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  message: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
