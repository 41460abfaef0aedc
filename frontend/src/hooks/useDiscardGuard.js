import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from '../context/OverlayContext';
import i18n from '../i18n/i18n';

/** The options of `askConfirmation` before unsaved changes are dropped. */
export function createDiscardQuestion() {
  return {
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  };
}

/** Asks before leaving a screen while `hasChanges`. Call the returned function after a save. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const isLeavingAllowed = useRef(false);
  const confirmDiscard = () => askConfirmation(createDiscardQuestion());

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
