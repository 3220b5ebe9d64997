import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppContext } from './useAppContext';

/** Asks before the screen closes with unsaved changes. Returns a function that turns the question off. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useAppContext();
  const isLeaveAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const choice = await dialogs.showDialog({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      cancelLabel: 'Keep editing',
      actions: [{ label: 'Discard', value: 'discard', isDestructive: true }],
    });
    return choice !== null;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLeaveAllowed.current = true;
  };
}
