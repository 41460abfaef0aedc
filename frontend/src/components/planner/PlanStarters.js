import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useOpenPlanner } from '../../hooks/useOpenPlanner';
import { spacing } from '../../theme/tokens';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** The four ways to begin a route. */
export default function PlanStarters() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openPlanner = useOpenPlanner();
  const primarySurface = { backgroundColor: colors.brand, borderColor: colors.brandOutline };
  const starters = [
    {
      name: 'stops',
      icon: 'map-marker-plus-outline',
      isPrimary: true,
      onPress: () => openPlanner(),
    },
    { name: 'loop', icon: 'autorenew', onPress: () => openPlanner({ mode: 'loop' }) },
    {
      name: 'describe',
      icon: 'text-box-edit-outline',
      onPress: () => navigation.navigate('DescribeDrive'),
    },
    { name: 'import', icon: 'tray-arrow-down', onPress: () => navigation.navigate('Import') },
  ];
  return (
    <View style={styles.grid}>
      {starters.map(({ name, icon, isPrimary, onPress }) => (
        <Card
          key={name}
          label={t(`planner.starters.${name}`)}
          onPress={onPress}
          style={[styles.starter, isPrimary && primarySurface]}
        >
          <Icon
            name={icon}
            size={24}
            color={isPrimary ? 'highlight' : 'accent'}
            style={styles.icon}
          />
          <Text variant="strong" color={isPrimary ? 'onBrand' : 'text'}>
            {t(`planner.starters.${name}`)}
          </Text>
          <Text variant="caption" color={isPrimary ? 'onBrandSecondary' : 'textSecondary'}>
            {t(`planner.starters.${name}Hint`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  starter: { flexBasis: '45%', flexGrow: 1, gap: 0, padding: 14 },
  icon: { marginBottom: spacing.xs },
});
