import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useSharing } from '../../hooks/useSharing';
import { useRequestApproval } from '../../queries/approvals';
import { selectIsInGroup } from '../../store/live';
import { selectIsSignedIn } from '../../store/session';

/** Returns `getMenuHandler(car)`: the function that opens the menu of a car, if it has one. */
export function useCarMenu(driveId) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const { isSharing, toggleSharing } = useSharing();
  const requestApproval = useRequestApproval();
  const isInGroup = useSelector(selectIsInGroup);
  const isSignedIn = useSelector(selectIsSignedIn);

  function showOwnMenu() {
    const label = t(isSharing ? 'group.sharing.stop' : 'group.sharing.label');
    const icon = isSharing ? 'access-point-off' : 'access-point';
    showMenu({ title: t('group.you'), items: [{ label, icon, onPress: toggleSharing }] });
  }

  function showDriverMenu(car) {
    const item = {
      label: t('group.askName.action'),
      subtitle: t('group.askName.subtitle'),
      icon: 'account-eye-outline',
      onPress: () => requestApproval.mutate({ driveId, participantId: car.participantId }),
    };
    showMenu({ title: car.label, items: [item] });
  }

  return function getMenuHandler(car) {
    if (car.isSelf) return isInGroup ? showOwnMenu : undefined;
    return car.anonymous && isSignedIn ? () => showDriverMenu(car) : undefined;
  };
}
