import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useUnits } from '../../hooks/useUnits';
import {
  formatAttendanceCounts,
  formatDriveStart,
  formatRouteTotals,
  ROLE_ICONS,
} from '../../utils/driveDisplay';
import DriveAvatars from '../drive/DriveAvatars';
import RouteCover from '../map/RouteCover';
import CoverCard from '../ui/CoverCard';
import Text from '../ui/Text';

const LONG_TITLE_LENGTH = 28;

function getBadgeProps({ status, isOrganizer, attendance }, t) {
  const { offeredRole, rsvp } = attendance;
  if (status === 'live') return { label: t('drives.badges.live'), icon: 'access-point' };
  if (status === 'cancelled') return { label: t('drives.badges.cancelled'), tone: 'negative' };
  if (status === 'ended') return { label: t('drives.badges.ended'), tone: 'onBrand' };
  if (offeredRole) {
    return { label: t(`drives.attendees.offered.${offeredRole}`), icon: ROLE_ICONS[offeredRole] };
  }
  return { label: t(`drives.badges.${isOrganizer ? 'organizing' : rsvp}`), tone: 'onBrand' };
}

export default function DriveCard({ drive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const units = useUnits();
  const badgeProps = getBadgeProps(drive, t);
  const start = formatDriveStart(drive);
  return (
    <CoverCard
      label={[drive.title, start, badgeProps.label, ...formatAttendanceCounts(drive)].join(', ')}
      onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
      cover={
        <RouteCover
          geometry={drive.route.coverGeometry}
          align="right"
          style={StyleSheet.absoluteFill}
        />
      }
      coverHeight={176}
      badgeProps={badgeProps}
      dateText={start}
      trailing={<DriveAvatars drive={drive} />}
    >
      <Text
        variant={isNarrow || drive.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        color="onBrand"
        numberOfLines={4}
      >
        {drive.title}
      </Text>
      <Text variant="caption" color="onBrandSecondary">
        {formatRouteTotals(drive.route, units)}
      </Text>
    </CoverCard>
  );
}
