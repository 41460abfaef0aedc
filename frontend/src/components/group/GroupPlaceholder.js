import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { formatRefusal } from '../../services/live/noticeText';
import {
  selectConnectionStatus,
  selectDriveStatus,
  selectIsGuided,
  selectLiveDriveId,
  selectRefusalCode,
} from '../../store/live';
import LoadingState from '../ui/LoadingState';
import Placeholder from '../ui/Placeholder';

export const GROUP_SKELETON_HEIGHTS = [88, 64, 64, 64];

/** Says why the group of `driveId` cannot be shown at the moment. */
export default function GroupPlaceholder({ driveId }) {
  const { t } = useTranslation();
  const { live } = useServices();
  const isGuided = useSelector(selectIsGuided);
  const liveDriveId = useSelector(selectLiveDriveId);
  const refusalCode = useSelector(selectRefusalCode);
  const driveStatus = useSelector(selectDriveStatus);
  const connectionStatus = useSelector(selectConnectionStatus);

  if (isGuided && liveDriveId !== driveId) {
    return (
      <Placeholder
        icon="navigation-variant-outline"
        title={t('group.states.otherTripTitle')}
        message={t('group.states.otherTripMessage')}
      />
    );
  }
  if (refusalCode) {
    return (
      <Placeholder
        icon="flag-checkered"
        title={formatRefusal(refusalCode)}
        message={t('group.closed.message')}
      />
    );
  }
  if (connectionStatus === 'reconnecting') {
    return (
      <Placeholder
        icon="signal-off"
        title={t('noSignal')}
        message={t('group.states.unreachableMessage')}
        action={{ label: t('retry'), icon: 'refresh', onPress: live.reconnectNow }}
      />
    );
  }
  if (driveStatus === 'planned') {
    return (
      <Placeholder
        icon="clock-outline"
        title={t('group.bar.planned')}
        message={t('group.states.plannedMessage')}
      />
    );
  }
  return <LoadingState skeletonHeights={GROUP_SKELETON_HEIGHTS} onRetry={live.reconnectNow} />;
}
