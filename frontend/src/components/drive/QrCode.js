import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dayColors, radii } from '../../theme/tokens';

const QUIET_ZONE_MODULES = 4;

function buildQrPath(text) {
  const { modules } = createQrCode(text);
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (!modules.get(row, column)) continue;
      path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
    }
  }
  return { path, size: modules.size + 2 * QUIET_ZONE_MODULES };
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export default function QrCode({ text, label }) {
  const { path, size } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={dayColors.brandDark} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 320,
    aspectRatio: 1,
    borderRadius: radii.sm,
    backgroundColor: dayColors.card,
  },
});
