import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { Circle, G, Path } from 'react-native-svg';
import { BOLD_LINE, FINE_LINE, GROUND_Y } from './coverStyles';

const SCALE = 0.96;
const HEIGHT = 57;
const AXLE_Y = 45;

const COUPE = {
  outline:
    'M4 43Q2 36 8 33C13 26 28 24 50 23L63 9Q66 6 76 6C104 4 128 17 150 31Q157 35 156 42L153 46H134A14 14 0 0 0 106 46H48A14 14 0 0 0 20 46H8Z',
  glass: 'M58 23L68 11C84 9 102 12 117 22Z',
  details: 'M92 12L90 22M56 28V41H84Q90 36 90 28M79 29H84M15 30Q17 34 12 36M141 36H154',
  axlesX: [34, 120],
};
const ROADSTER = {
  outline:
    'M2 38C8 27 38 23 80 25Q96 31 110 25C128 21 148 28 158 36Q157 44 148 46H138A14 14 0 0 0 110 46H50A14 14 0 0 0 22 46H15Q4 44 2 38Z',
  glass: 'M74 24L85 10L88 11L85 26Z',
  details:
    'M106 26L109 17Q113 14 115 18V23M78 31V41H100Q105 37 105 32M58 32H70M60 36H70M18 30Q19 35 10 36M147 37H156',
  axlesX: [36, 124],
};
const FASTBACK = {
  outline:
    'M3 28Q24 23 56 23L70 8Q86 5 102 8L146 22L157 21L156 36L150 44L136 46A14 14 0 0 0 108 46H46A14 14 0 0 0 18 46L9 43L7 36Z',
  glass: 'M64 23L73 12Q86 10 98 12L107 22Z',
  details: 'M107 15L112 21M113 16L117 21M54 30H98Q103 34 94 39H54M7 36H15M146 34H155',
  axlesX: [32, 122],
};
const BODIES = [COUPE, ROADSTER, FASTBACK];

/** A car in profile, standing on the ground line. The integer `seed` selects its body. */
export default function CarDrawing({ seed }) {
  const { outline, glass, details, axlesX } = BODIES[seed % BODIES.length];
  return (
    <G transform={`translate(10 ${GROUND_Y - HEIGHT * SCALE}) scale(${SCALE})`}>
      <Path d={outline} {...BOLD_LINE} fill={COVER_PALETTE.routeCasing} />
      <Path d={glass} {...FINE_LINE} fill={COVER_PALETTE.minorRoad} />
      <Path d={details} {...FINE_LINE} />
      {axlesX.map((x) => (
        <G key={x}>
          <Circle
            cx={x}
            cy={AXLE_Y + 1}
            r={10}
            {...BOLD_LINE}
            fill={COVER_PALETTE.pin}
            stroke={COVER_PALETTE.onPin}
          />
          <Circle cx={x} cy={AXLE_Y + 1} r={3.5} {...FINE_LINE} />
        </G>
      ))}
    </G>
  );
}
