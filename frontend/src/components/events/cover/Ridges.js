import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { createRandom } from '@cavalcade/core/random';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const WIDTH = 360;
const HEIGHT = 160;
const STEP = 80;
const RIDGES = [
  { baseY: 62, amplitude: 46, fill: COVER_PALETTE.woods },
  { baseY: 92, amplitude: 38, fill: COVER_PALETTE.land },
  { baseY: 126, amplitude: 22, fill: COVER_PALETTE.water },
];

function formatRidge({ baseY, amplitude }, getRandom) {
  let x = -STEP * (1 + getRandom());
  let path = `M${x} ${2 * HEIGHT}V${baseY}`;
  while (x <= WIDTH) {
    x += STEP;
    const y = baseY - amplitude * getRandom();
    path += `S${x - STEP / 2} ${y} ${x} ${y}`;
  }
  return `${path}V${2 * HEIGHT}Z`;
}

/** Rolling hills that stretch over their parent. The integer `seed` selects their shape. */
export default function Ridges({ seed }) {
  const getRandom = createRandom(seed);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {RIDGES.map((ridge) => (
        <Path
          key={ridge.baseY}
          d={formatRidge(ridge, getRandom)}
          fill={ridge.fill}
          stroke={COVER_PALETTE.minorRoad}
        />
      ))}
    </Svg>
  );
}
