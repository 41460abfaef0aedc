import { isGroupLeader } from '@cavalcade/core/group/regroup';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { selectGroupView, selectIsInGroup } from '../../store/live';
import Button from '../ui/Button';
import { useLeaveGroup } from './useLeaveGroup';

/** The main action of the Group screen: regroup for those who lead, leaving for everyone else. */
export default function GroupActions() {
  const { t } = useTranslation();
  const { live } = useServices();
  const { showError } = useOverlays();
  const { self, regroup, nextRegroupStop } = useSelector(selectGroupView);
  const isInGroup = useSelector(selectIsInGroup);
  const { confirmLeaving, isLeaving } = useLeaveGroup();
  const regroupToggle = useMutation({
    mutationFn: () => (regroup ? live.endRegroup() : live.requestRegroup(nextRegroupStop.id)),
    onError: showError,
  });

  if (self && isGroupLeader(self) && (regroup || nextRegroupStop)) {
    return (
      <Button
        label={t(regroup ? 'group.regroup.end' : 'group.regroup.request')}
        icon={regroup ? 'flag-off-outline' : 'flag-outline'}
        isLoading={regroupToggle.isPending}
        onPress={() => regroupToggle.mutate()}
      />
    );
  }
  if (!isInGroup) return null;
  return (
    <Button
      variant="secondary"
      label={t('group.leave.action')}
      icon="hand-wave-outline"
      isLoading={isLeaving}
      onPress={confirmLeaving}
    />
  );
}
