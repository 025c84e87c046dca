import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirm} from '@/modals/ConfirmProvider';

/**
 * Asks before leaving a form with unsaved changes. Returns a function that leaves without asking,
 * by default to the previous screen.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate: () => void = navigation.goBack) => {
    isSaved.current = true;
    navigate();
  };
}
