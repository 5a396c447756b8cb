import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon, type IconName } from './Icon';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Content before the text, in place of `icon`. The title is then semibold. */
  leading?: ReactNode;
  /** Content after the text. The default is a chevron on a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
}: ListRowProps) {
  const color = isDestructive ? 'destructive' : 'text';
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View style={styles.text}>
        <AppText variant={leading ? 'bodyStrong' : 'body'} color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <FeedbackPressable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inset,
    paddingVertical: SPACING.small,
  },
  text: { flex: 1, gap: 2 },
});
