import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { Path } from 'react-native-svg';
import CarDrawing from './CarDrawing';
import { FINE_LINE, GROUND_Y, MUTED_LINE } from './coverStyles';

const SUN_X = 88;
const SUN_RADII = [82, 68];
const RAY_ANGLES_DEG = [-45, -30, -15, 0, 15, 30, 45];

/** A car in front of the rising sun. */
export default function MeetScene({ seed }) {
  return (
    <>
      {SUN_RADII.map((radius) => (
        <Path
          key={radius}
          d={`M${SUN_X - radius} ${GROUND_Y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`}
          {...MUTED_LINE}
          fill={COVER_PALETTE.majorRoad}
          fillOpacity={0.3}
        />
      ))}
      {RAY_ANGLES_DEG.map((angleDeg, index) => (
        <Path
          key={angleDeg}
          d={`M${SUN_X} 51v${index % 2 === 0 ? -10 : -20}`}
          transform={`rotate(${angleDeg} ${SUN_X} ${GROUND_Y})`}
          {...FINE_LINE}
          strokeWidth={2}
        />
      ))}
      <CarDrawing seed={seed} />
    </>
  );
}
