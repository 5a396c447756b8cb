import type { PropsWithChildren } from 'react';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** True while the confirmed action runs. */
  isLoading?: boolean;
  /** The failure of the confirmed action. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isVisible, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, isLoading, error } = props;
  return (
    <Sheet isVisible={isVisible} title={title} onClose={props.onCancel}>
      <AppText color="secondaryText">{message}</AppText>
      {props.children}
      <ErrorBanner error={error} />
      <Column gap={SPACING.small} style={{ marginTop: SPACING.gap }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={props.onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={props.onCancel} />
      </Column>
    </Sheet>
  );
}
