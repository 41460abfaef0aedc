import { formatDistance } from '@cavalcade/core/text/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useUnits';
import { selectGroupSummaryText } from '../../services/live/statusText';
import {
  selectCars,
  selectConnectionStatus,
  selectIsInGroup,
  selectLiveDriveId,
} from '../../store/live';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

// Everyone wants to know where the sweep is, except the sweep, who wants the lead.
function findRoleCar(cars) {
  const recentCars = cars.filter((car) => !car.isFaded && car.gapM !== null);
  return (
    recentCars.find(({ role }) => role === 'sweep') ??
    recentCars.find(({ role }) => role === 'lead')
  );
}

export default function GroupBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const units = useUnits();
  const isInGroup = useSelector(selectIsInGroup);
  const driveId = useSelector(selectLiveDriveId);
  const summary = useSelector(selectGroupSummaryText);
  const isConnected = useSelector(selectConnectionStatus) === 'connected';
  const roleCar = findRoleCar(useSelector(selectCars));
  if (!isInGroup) return null;

  return (
    <Touchable
      label={summary}
      accessibilityHint={t('group.bar.hint')}
      onPress={() => navigation.navigate('Group', { driveId })}
      style={[styles.bar, { backgroundColor: colors.raised }]}
    >
      <Icon name="car-multiple" />
      <View style={styles.texts}>
        <Text variant="strong">{summary}</Text>
        {isConnected && roleCar && (
          <Text variant="caption" color="textSecondary">
            {t('group.bar.roleGap', {
              role: t(`group.roles.${roleCar.role}`),
              distance: formatDistance(roleCar.gapM, units),
            })}
          </Text>
        )}
      </View>
      <Icon name="chevron-up" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    ...shadows.raised,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
