import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { Path } from 'react-native-svg';
import CarDrawing from './CarDrawing';
import { GROUND_Y, MUTED_LINE } from './coverStyles';

const PENNANT = 'M-6 0H6L0 14Z';
const PENNANT_TRANSFORMS = [
  'translate(25 32) rotate(18)',
  'translate(46 37) rotate(12)',
  'translate(67 41) rotate(6)',
  'translate(88 42)',
  'translate(109 41) rotate(-6)',
  'translate(130 37) rotate(-12)',
  'translate(151 32) rotate(-18)',
];
const SPARKLE = 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z';
const SPARKLE_TRANSFORMS = [
  'translate(34 92)',
  'translate(47 80) scale(0.55)',
  'translate(146 88) scale(0.8)',
];

/** A polished car under a string of pennants. */
export default function ShowScene({ seed }) {
  return (
    <>
      <Path d={`M5 ${GROUND_Y}V20M171 20V${GROUND_Y}M5 24Q88 60 171 24`} {...MUTED_LINE} />
      {PENNANT_TRANSFORMS.map((transform, index) => (
        <Path
          key={transform}
          d={PENNANT}
          transform={transform}
          fill={index % 2 === 0 ? COVER_PALETTE.route : COVER_PALETTE.label}
        />
      ))}
      {SPARKLE_TRANSFORMS.map((transform) => (
        <Path key={transform} d={SPARKLE} transform={transform} fill={COVER_PALETTE.onPin} />
      ))}
      <CarDrawing seed={seed} />
    </>
  );
}
