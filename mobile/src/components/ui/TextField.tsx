import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { CONTROL_HEIGHT, createStyles, RADIUS, SPACING, TYPOGRAPHY, useTheme } from '../../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Help below the field. `error` replaces it. */
  hint?: string;
  error?: string;
  /** A control inside the field, at its trailing end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, trailing, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const labelId = useId();
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" nativeID={labelId}>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          // TalkBack reads a field's text in place of its aria-label, so Android needs the link to the label.
          aria-labelledby={labelId}
          accessibilityHint={message}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.text}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {message !== undefined && (
        <AppText variant="caption" color={error === undefined ? 'secondaryText' : 'destructive'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
  },
  focused: { borderColor: colors.text, outlineColor: colors.text, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.destructive, outlineColor: colors.destructive },
  // A lineHeight misaligns single-line input on iOS. The box draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.inset,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: SPACING.gap, paddingBottom: SPACING.gap, textAlignVertical: 'top' },
}));
