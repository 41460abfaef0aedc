import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectGuidanceSession } from '../store/guidance';
import { selectDriveStatus } from '../store/live';

/** Whether the user shares their location with the drive, and the action that changes it. */
export function useSharing() {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const { showToast } = useOverlays();
  const isSharing = Boolean(useSelector(selectGuidanceSession)?.isSharing);
  const isPlanned = useSelector(selectDriveStatus) === 'planned';

  function toggleSharing() {
    guidance.setSharing(!isSharing);
    selectionAsync();
    if (isSharing) showToast(t('group.sharing.stoppedToast'));
    else showToast(t(isPlanned ? 'group.sharing.plannedToast' : 'group.sharing.startedToast'));
  }

  return { isSharing, toggleSharing };
}
