import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../components/ui';

/** Asks before the user leaves a screen with unsaved input. Returns the sheet for the screen to render. */
export function useDiscardGuard(hasUnsavedInput: boolean, message: string) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Leave this screen?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
