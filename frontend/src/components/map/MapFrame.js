import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapCredit from './MapCredit';
import { useMapPalette } from './useMapPalette';

/** The box around every map. It fills its parent unless `style` gives it a height. */
export default function MapFrame({
  padding,
  hasProviderLogo,
  accessibilityLabel,
  style,
  children,
  ...viewProps
}) {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const hasHeight = StyleSheet.flatten(style)?.height !== undefined;
  return (
    <View
      aria-label={accessibilityLabel ?? t('map.label')}
      style={[styles.frame, !hasHeight && styles.filling, { backgroundColor: palette.land }, style]}
      {...viewProps}
    >
      {children}
      <MapCredit padding={padding} hasProviderLogo={hasProviderLogo} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  filling: { flex: 1 },
});
