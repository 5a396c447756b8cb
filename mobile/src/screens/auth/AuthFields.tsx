import { MIN_PASSWORD_LENGTH } from '@third-exit/core/api';
import { useState } from 'react';
import { IconButton, TextField, type TextFieldProps } from '../../components/ui';

type FieldProps = Partial<TextFieldProps>;

/** A password manager pairs the password with a `username` field, and not with a `tel` field. */
export function MobileNumberField(fieldProps: FieldProps) {
  return <TextField label="Mobile number" keyboardType="phone-pad" autoComplete="username" {...fieldProps} />;
}

export function PasswordField(fieldProps: FieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps: FieldProps) {
  return (
    <PasswordField autoComplete="new-password" hint={`At least ${MIN_PASSWORD_LENGTH} characters.`} {...fieldProps} />
  );
}

export function SmsCodeField(fieldProps: FieldProps) {
  return (
    <TextField label="6-digit code" keyboardType="number-pad" autoComplete="one-time-code" autoFocus {...fieldProps} />
  );
}
