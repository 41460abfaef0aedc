import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';

/** Asks before leaving a screen while `hasChanges`. Call the returned function after a save. */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard() {
    return askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
