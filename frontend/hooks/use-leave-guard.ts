import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { translate } from '@/lib/i18n';
import { askConfirmation } from '@/store/confirmation';

/** Resolves to whether the user is willing to lose what they typed. */
export function askToDiscard(): Promise<boolean> {
  return askConfirmation({
    title: translate('common.discardTitle'),
    message: translate('common.discardMessage'),
    confirmLabel: translate('common.discard'),
    cancelLabel: translate('common.keepEditing'),
    destructive: true,
  });
}

/** Asks before unsaved input is left. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave = isSaved.current || (await askToDiscard());
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasUnsavedInput || process.env.EXPO_OS !== 'web') return undefined;
    // A reload or a closed tab passes by the navigator, so the browser has to ask.
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedInput]);

  return () => {
    isSaved.current = true;
  };
}
