import { formatVehicleName } from '@cavalcade/core/schemas/vehicle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useVehicles } from '../../queries/vehicles';
import { spacing } from '../../theme/tokens';
import Chip from '../ui/Chip';
import RowGroup from '../ui/RowGroup';
import SwitchRow from '../ui/SwitchRow';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';
import { VEHICLE_ICONS } from './vehicleIcons';

/** Names the vehicle of an RSVP; a second tap clears it. It is optional, so it needs a loaded garage. */
export default function VehiclePicker({ vehicleId, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: vehicles } = useVehicles();
  const [{ isHeadsetMode }, updatePreferences] = usePreferences();
  if (!vehicles) return null;
  const selectedVehicle = vehicles.find(({ id }) => id === vehicleId);

  return (
    <View style={styles.picker}>
      <Text variant="label" style={styles.label}>
        {t('garage.picker.title')}
      </Text>
      <WrapRow>
        {vehicles.map((vehicle) => (
          <Chip
            key={vehicle.id}
            icon={VEHICLE_ICONS[vehicle.kind]}
            label={formatVehicleName(vehicle)}
            isSelected={vehicle === selectedVehicle}
            onPress={() => onChange(vehicle === selectedVehicle ? null : vehicle.id)}
          />
        ))}
        <Chip
          icon="plus"
          label={t('garage.add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      </WrapRow>
      {selectedVehicle?.kind === 'motorcycle' && (
        <RowGroup>
          <SwitchRow
            icon="headset"
            title={t('garage.picker.headsetTitle')}
            subtitle={t('garage.picker.headsetSubtitle')}
            value={isHeadsetMode}
            onChange={(isOn) => updatePreferences({ isHeadsetMode: isOn })}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
});
