import { useState } from 'react';
import { SPACING } from '../../theme';
import { Button } from '../ui';
import { SignOutSheet } from './SignOutSheet';

/** The way out of setup, where Settings cannot be reached yet. It is placed in a screen's header. */
export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        variant="link"
        onPress={() => setIsConfirming(true)}
        style={{ marginRight: -SPACING.inset }}
      />
      <SignOutSheet isVisible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
