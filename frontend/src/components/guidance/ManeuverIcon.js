import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import { getManeuverShape, SHAPE_SIZE } from './maneuverShapes';

const ICON_NAMES = { arrive: 'flag-checkered', ferry: 'ferry' };

/** The arrow for `maneuver`. `color` names a theme color. */
export default function ManeuverIcon({ maneuver, size, color = 'text' }) {
  const { colors } = useTheme();
  const iconName = ICON_NAMES[maneuver.type];
  if (iconName) return <Icon name={iconName} size={size} color={color} />;

  const {
    path,
    otherRoad,
    tip,
    headingDeg,
    headLength = 9,
    isMirrored,
  } = getManeuverShape(maneuver);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SHAPE_SIZE} ${SHAPE_SIZE}`} aria-hidden>
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored ? `translate(${SHAPE_SIZE} 0) scale(-1 1)` : 'scale(1 1)'}
      >
        {otherRoad && <Path d={otherRoad} opacity={0.35} />}
        <Path d={path} />
        <Path
          d={`M${-headLength} ${headLength}L0 0L${headLength} ${headLength}`}
          transform={`translate(${tip.join(' ')}) rotate(${headingDeg})`}
        />
      </G>
    </Svg>
  );
}
