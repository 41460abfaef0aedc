import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';

/** "I'm leaving here": confirms, tells the group, ends guidance and closes the screen. */
export function useLeaveGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { live } = useServices();
  const { askConfirmation, showError } = useOverlays();
  const leaving = useMutation({
    mutationFn: live.leaveDrive,
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
    onError: showError,
  });

  async function confirmLeaving() {
    const isConfirmed = await askConfirmation({
      title: t('group.leave.title'),
      message: t('group.leave.message'),
      confirmLabel: t('group.leave.confirm'),
      cancelLabel: t('group.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) leaving.mutate();
  }

  return { confirmLeaving, isLeaving: leaving.isPending };
}
