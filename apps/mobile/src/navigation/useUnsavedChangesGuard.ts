import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface UnsavedChangesGuard {
  /** Props for `DiscardDialog`. */
  dialogProps: { visible: boolean; onConfirm: () => void; onDismiss: () => void };
  /** Goes back without asking, as after a save. */
  goBackUnguarded: () => void;
}

/** Intercepts the back button and the back gesture while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isBypassed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isBypassed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    dialogProps: {
      visible: blockedAction !== undefined,
      onConfirm: () => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
      onDismiss: () => setBlockedAction(undefined),
    },
    goBackUnguarded: () => {
      isBypassed.current = true;
      navigation.goBack();
    },
  };
}
