import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDialogs } from './useDialogs';
import { useLabels } from './useLabels';

/**
 * Asks before a form with unsaved input is left. Returns the way to leave it
 * with no question, once it is saved.
 */
export function useDiscardGuard(isDirty: boolean) {
  const t = useLabels();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isDirty || isSaved.current) return;
        event.preventDefault();
        void dialogs
          .confirm({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            isDestructive: true,
          })
          .then(isSure => isSure && navigation.dispatch(event.data.action));
      }),
    [navigation, isDirty, dialogs, t],
  );

  return function leaveSaved() {
    isSaved.current = true;
    // The form may have been closed while a slow save was under way.
    if (navigation.isFocused()) navigation.goBack();
  };
}
