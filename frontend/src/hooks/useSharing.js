import { selectionAsync } from 'expo-haptics';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectSharingChangeText } from '../services/live/statusText';
import { selectGuidanceSession } from '../store/guidance';

/** Whether the user shares their location with the drive, and the action that changes it. */
export function useSharing() {
  const { guidance, store } = useServices();
  const { showToast } = useOverlays();
  const isSharing = Boolean(useSelector(selectGuidanceSession)?.isSharing);

  function toggleSharing() {
    guidance.setSharing(!isSharing);
    selectionAsync();
    showToast(selectSharingChangeText(store.getState()));
  }

  return { isSharing, toggleSharing };
}
