import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { MARKER_KINDS } from './markerKinds';

const SIZE = MARKER_KINDS.puck.boxSize;
const ARROW_PATH = 'M0 -13L9.5 10.5L0 5.5L-9.5 10.5Z';

/** The user's position: an arrow turned by `headingDeg` on screen, or a dot without a heading. */
export default function PuckSymbol({ headingDeg }) {
  const { colors } = useTheme();
  const hasHeading = headingDeg != null;
  return (
    <View style={{ transform: [{ rotate: `${headingDeg ?? 0}deg` }] }}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={hasHeading ? SIZE / 2 : 22} fill={colors.routeLine} opacity={0.2} />
        <Circle r={hasHeading ? 21 : 11} fill={colors.onBrand} />
        {hasHeading ? (
          <Path d={ARROW_PATH} fill={colors.brand} />
        ) : (
          <Circle r={7.5} fill={colors.routeLine} />
        )}
      </Svg>
    </View>
  );
}
