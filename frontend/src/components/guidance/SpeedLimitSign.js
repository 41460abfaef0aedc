import { KPH_PER_MPH } from '@cavalcade/core/geometry/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../hooks/useUnits';
import { fonts, radii, shadows, spacing } from '../../theme/tokens';
import Text from '../ui/Text';

/** Drawn like the roadside sign: a rectangle for miles, a red ring for kilometers. */
export default function SpeedLimitSign({ speedLimitKph }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isImperial = useUnits() === 'imperial';
  const limit = Math.round(isImperial ? speedLimitKph / KPH_PER_MPH : speedLimitKph);
  const surface = {
    backgroundColor: colors.onBrand,
    borderColor: isImperial ? colors.brandDark : colors.negativeFill,
  };
  return (
    <View
      accessible
      aria-label={t('guidance.status.speedLimit', { limit })}
      style={[styles.sign, isImperial ? styles.rectangle : styles.ring, surface]}
    >
      {isImperial && (
        <Text color="brandDark" allowFontScaling={false} style={styles.caption}>
          {t('guidance.status.limit')}
        </Text>
      )}
      <Text color="brandDark" allowFontScaling={false} style={styles.limit}>
        {limit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin leaves the map's credit visible.
  sign: {
    height: 58,
    marginBottom: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadows.raised,
  },
  rectangle: { width: 52, borderRadius: 10, borderWidth: 2 },
  ring: { width: 58, borderRadius: radii.pill, borderWidth: 5 },
  caption: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  limit: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 26 },
});
