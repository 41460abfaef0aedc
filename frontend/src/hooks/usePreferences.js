import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectPreferences } from '../store/preferences';

/** Returns `[preferences, updatePreferences]`. */
export function usePreferences() {
  const { preferences } = useServices();
  const { showError } = useOverlays();
  return [
    useSelector(selectPreferences),
    (changes) => preferences.updatePreferences(changes).catch(showError),
  ];
}
