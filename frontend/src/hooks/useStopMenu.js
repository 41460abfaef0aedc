import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { getStopName } from '../services/guidance/stopText';
import { useUnits } from './useUnits';

/** Returns the function that lets the driver choose the one of `stops` at which to meet the group. */
export function useStopMenu() {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const units = useUnits();

  return function showStopMenu(stops, onSelect) {
    const items = stops
      .filter((stop) => stop.kind !== 'start')
      .map((stop) => ({
        icon: stop.kind === 'destination' ? 'flag-checkered' : 'map-marker-outline',
        label: getStopName(stop),
        subtitle: t('guidance.actions.joinsAt', {
          distance: formatDistance(stop.progressM, units),
        }),
        onPress: () => onSelect(stop),
      }));
    showMenu({ title: t('guidance.actions.meetAtStop'), items });
  };
}
