import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { radii, spacing } from '../../theme/tokens';
import {
  formatAttendanceCounts,
  formatDriveStart,
  formatRouteTotals,
  ROLE_ICONS,
} from '../../utils/driveDisplay';
import DriveAvatars from '../drive/DriveAvatars';
import RouteCover from '../map/RouteCover';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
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
  const units = useUnits();
  const badgeProps = getBadgeProps(drive, t);
  const start = formatDriveStart(drive);
  return (
    <Card
      isPadded={false}
      label={[drive.title, start, badgeProps.label, ...formatAttendanceCounts(drive)].join(', ')}
      onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        <RouteCover
          geometry={drive.route.coverGeometry}
          align="right"
          style={StyleSheet.absoluteFill}
        />
        <Badge {...badgeProps} />
        <View style={styles.titles}>
          <Text
            variant={drive.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            color="onBrand"
            numberOfLines={4}
          >
            {drive.title}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {formatRouteTotals(drive.route, units)}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        <Icon name="calendar-blank-outline" size={20} color="textSecondary" />
        <Text variant="label" style={styles.start}>
          {start}
        </Text>
        <DriveAvatars drive={drive} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  cover: { minHeight: 176, justifyContent: 'space-between', gap: spacing.md, padding: spacing.lg },
  titles: { width: '53%', gap: spacing.xs },
  footer: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  start: { flex: 1 },
});
