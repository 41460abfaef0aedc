import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { CAR_POINTS, LANDSCAPE_PATHS, ROUTE_PATH } from './artworkPaths';

const LAYOUTS = {
  // The route is centered, with room for the wordmark below it.
  welcome: { viewBox: '-95 -85 390 500', preserveAspectRatio: 'xMidYMid meet' },
  // The route is at the right edge, clear of a header's title.
  header: { viewBox: '0 -100 240 370', preserveAspectRatio: 'xMaxYMax meet' },
};

/** A group of cars on a winding route. It fills its parent and needs no map data. */
export default function RoadArtwork({ layout }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" {...LAYOUTS[layout]}>
        <Path d={LANDSCAPE_PATHS.woods} fill={colors.brandDark} fillOpacity={0.2} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={LANDSCAPE_PATHS.minorRoads}
            stroke={colors.onBrandSecondary}
            strokeOpacity={0.17}
            strokeWidth={1}
          />
          <Path
            d={LANDSCAPE_PATHS.majorRoads}
            stroke={colors.onBrandSecondary}
            strokeOpacity={0.3}
            strokeWidth={1.8}
          />
          <Path d={ROUTE_PATH} stroke={colors.brandDark} strokeWidth={9} />
          <Path d={ROUTE_PATH} stroke={colors.highlight} strokeWidth={4.5} />
        </G>
        {CAR_POINTS.map(([x, y]) => (
          <Circle
            key={y}
            cx={x}
            cy={y}
            r={7}
            fill={colors.brandDark}
            stroke={colors.onBrand}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}
