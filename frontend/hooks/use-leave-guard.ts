import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askConfirmation } from '@/store/confirmation';
import { useT } from './use-t';

/** Asks before unsaved input is left. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const t = useT();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await askConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
