import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import { useMapPalette } from './useMapPalette';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
// Apple and Google put their own logo in the same corner.
const PROVIDER_LOGO_WIDTH = 104;

/** The attribution that OpenStreetMap's license requires, at the lower left of the unpadded map. */
export default function MapCredit({ padding, hasProviderLogo }) {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const left = padding.left + (hasProviderLogo ? PROVIDER_LOGO_WIDTH : spacing.md);
  return (
    <Text
      role="link"
      aria-label={t('map.creditLabel')}
      allowFontScaling={false}
      onPress={() => Linking.openURL(COPYRIGHT_URL)}
      style={[
        styles.credit,
        {
          left,
          bottom: padding.bottom + spacing.xs,
          color: palette.label,
          backgroundColor: palette.labelHalo,
        },
      ]}
    >
      {t('map.credit')}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    overflow: 'hidden',
    fontSize: 9,
    lineHeight: 15,
  },
});
