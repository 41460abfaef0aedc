import { useTranslation } from 'react-i18next';
import PlacePicker from '../planner/PlacePicker';
import ModalSheet from '../ui/ModalSheet';

/** Searches for a place around `routeStart`, which is also offered. Both are `{ name, lat, lon }`. */
export default function PlaceSheet({ routeStart, onChoose, onClose }) {
  const { t } = useTranslation();
  const suggestion = {
    icon: 'flag-outline',
    title: t('drives.form.routeStart'),
    subtitle: routeStart.name,
    onPress: () => onChoose(routeStart),
  };
  return (
    <ModalSheet title={t('drives.meetingPlace')} onClose={onClose}>
      <PlacePicker near={routeStart} suggestion={suggestion} onChoose={onChoose} />
    </ModalSheet>
  );
}
