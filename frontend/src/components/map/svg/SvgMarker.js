import { StyleSheet, View } from 'react-native';
import { MARKER_KINDS } from '../markerKinds';
import MarkerView from '../MarkerView';

/** Draws `marker` at the screen position (`x`, `y`) of a map that is turned by `mapHeadingDeg`. */
export default function SvgMarker({ marker, x, y, mapHeadingDeg }) {
  const { id, kind, label, icon, color, isSelected, accessibilityLabel, headingDeg, opacity } =
    marker;
  const { boxSize, zIndex } = MARKER_KINDS[kind];
  const transform = [{ translateX: x - boxSize / 2 }, { translateY: y - boxSize / 2 }];
  return (
    <View testID={`map-marker-${id}`} style={[styles.marker, { zIndex, opacity, transform }]}>
      <MarkerView
        kind={kind}
        label={label}
        icon={icon}
        color={color}
        isSelected={isSelected}
        accessibilityLabel={accessibilityLabel}
        headingDeg={headingDeg == null ? null : headingDeg - mapHeadingDeg}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
