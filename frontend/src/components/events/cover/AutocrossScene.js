import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { Circle, G, Path } from 'react-native-svg';
import { BOLD_LINE } from './coverStyles';

const START = { cx: 22, cy: 136 };
const COURSE =
  'M22 136C80 144 162 140 160 116C158 92 40 110 38 86C36 64 146 78 146 56C146 40 84 48 84 35C84 27 112 26 132 25';
// From the farthest to the nearest, each inside a bend of the course.
const CONE_TRANSFORMS = [
  'translate(104 37) scale(0.5)',
  'translate(122 61) scale(0.7)',
  'translate(66 92) scale(0.95)',
  'translate(126 126) scale(1.25)',
];

/** A slalom that recedes between cones. */
export default function AutocrossScene() {
  return (
    <>
      <Path d={COURSE} {...BOLD_LINE} stroke={COVER_PALETTE.routeCasing} strokeWidth={8} />
      <Path d={COURSE} {...BOLD_LINE} strokeWidth={3.2} />
      <Circle
        {...START}
        r={5.5}
        {...BOLD_LINE}
        fill={COVER_PALETTE.pin}
        stroke={COVER_PALETTE.onPin}
      />
      {CONE_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path
            d="M-13 2V-3H-9L-3-28H3L9-3H13V2Z"
            {...BOLD_LINE}
            fill={COVER_PALETTE.onPin}
            stroke={COVER_PALETTE.pin}
            strokeWidth={1.5}
          />
          <Path d="M-5-19H5L7-11H-7Z" fill={COVER_PALETTE.majorRoad} />
        </G>
      ))}
    </>
  );
}
