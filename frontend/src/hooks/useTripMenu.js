import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { listProgressItems } from '../services/guidance/choices';
import { useStopMenu } from './useStopMenu';
import { useUnits } from './useUnits';

/** Returns the function that opens the driver's actions for the guidance `summary`. */
export function useTripMenu(summary) {
  const { phase } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guidance } = useServices();
  const { showMenu } = useOverlays();
  const showStopMenu = useStopMenu();
  const units = useUnits();

  function chooseStop() {
    const pendingStops = guidance.listStops().filter((stop) => stop.status === 'pending');
    showStopMenu(pendingStops, (stop) => guidance.joinAtStop(stop.id));
  }

  return () =>
    showMenu({
      title: t('guidance.panel.options'),
      items: [
        ...listProgressItems(guidance, summary, units),
        (phase === 'approaching' || phase === 'offRoute') && {
          icon: 'map-marker-right-outline',
          label: t('guidance.actions.meetAtStop'),
          subtitle: t('guidance.actions.meetAtStopDetail'),
          onPress: chooseStop,
        },
        {
          icon: 'format-list-bulleted',
          label: t('guidance.turnList.title'),
          onPress: () => navigation.navigate('TurnList'),
        },
        {
          icon: 'tune-variant',
          label: t('guidance.settings.title'),
          onPress: () => navigation.navigate('DrivingSettings'),
        },
      ],
    });
}
