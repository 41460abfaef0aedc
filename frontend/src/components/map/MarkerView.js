import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import { MARKER_KINDS } from './markerKinds';
import MarkerSymbol from './MarkerSymbol';

/** A marker as every map draws it: its symbol in a square box, and its label to the right. */
function MarkerView({ accessibilityLabel, onLayout, ...symbolProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, label } = symbolProps;
  const { boxSize } = MARKER_KINDS[kind];
  return (
    <View
      role="img"
      aria-label={accessibilityLabel ?? t(`map.markers.${kind}`, { label: label ?? '' })}
      collapsable={false}
      onLayout={onLayout}
      style={styles.marker}
    >
      <View style={[styles.box, { width: boxSize, height: boxSize }]}>
        <MarkerSymbol {...symbolProps} />
      </View>
      {kind !== 'stop' && Boolean(label) && (
        <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.divider }]}>
          <Text variant="small" numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

export default memo(MarkerView);

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start' },
  box: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    maxWidth: 160,
    marginLeft: -2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
