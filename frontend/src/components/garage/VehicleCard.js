import { formatVehicleName } from '@cavalcade/core/schemas/vehicle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { VEHICLE_ICONS } from './vehicleIcons';
import VehiclePhoto from './VehiclePhoto';

export default function VehicleCard({ vehicle, onPress }) {
  const { t } = useTranslation();
  const name = formatVehicleName(vehicle);
  const [coverId] = vehicle.photoIds;

  return (
    <Card isPadded={false} label={name} onPress={onPress}>
      <VehiclePhoto
        photo={coverId && { id: coverId }}
        icon={VEHICLE_ICONS[vehicle.kind]}
        iconSize={88}
        style={coverId ? styles.photo : styles.emptyPhoto}
      />
      {vehicle.isUnsent && (
        <Badge icon="cloud-upload-outline" label={t('sync.pending')} style={styles.badge} />
      )}
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`garage.kinds.${vehicle.kind}`)} ·{' '}
            {t('garage.photoCount', { count: vehicle.photoIds.length })}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9 },
  emptyPhoto: { height: 120 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
