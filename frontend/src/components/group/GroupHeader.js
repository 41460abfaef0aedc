import { formatDistance } from '@cavalcade/core/text/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useUnits } from '../../hooks/useUnits';
import { selectIsInGroup } from '../../store/live';
import { joinDetails } from '../../utils/joinDetails';
import AppHeader from '../layout/AppHeader';
import IconButton from '../ui/IconButton';
import { useLeaveGroup } from './useLeaveGroup';

export default function GroupHeader({ driveId, cars }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useOverlays();
  const units = useUnits();
  const isInGroup = useSelector(selectIsInGroup);
  const { confirmLeaving } = useLeaveGroup();

  const sharingCars = cars.filter((car) => car.isSharing && !car.isFaded);
  const spreadM =
    sharingCars.length > 1 ? sharingCars[0].progressM - sharingCars.at(-1).progressM : 0;
  const subtitle = joinDetails([
    t('group.sharingCount', { count: sharingCars.length }),
    spreadM > 0 && t('group.spread', { distance: formatDistance(spreadM, units) }),
  ]);

  function openMenu() {
    const items = [
      {
        label: t('group.attendees'),
        icon: 'account-group-outline',
        onPress: () => navigation.navigate('Attendees', { driveId }),
      },
      isInGroup && {
        label: t('group.leave.action'),
        icon: 'hand-wave-outline',
        onPress: confirmLeaving,
      },
    ];
    showMenu({ title: t('group.title'), items });
  }

  return (
    <AppHeader
      title={t('group.title')}
      subtitle={subtitle}
      action={
        <IconButton variant="onBrand" icon="dots-horizontal" label={t('more')} onPress={openMenu} />
      }
    />
  );
}
