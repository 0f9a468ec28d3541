import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { i18n } from '../i18n';
import { getPlatform } from '../platform';
import { confirmAction } from '../store/confirmationStore';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
  });
}

/** Asks before the screen closes: by a button, a swipe, Android's back button or the browser. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(
    () => (hasUnsavedChanges ? getPlatform().guardAgainstExit?.() : undefined),
    [hasUnsavedChanges],
  );
}
