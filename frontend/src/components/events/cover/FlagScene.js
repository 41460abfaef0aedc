import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { G, Path } from 'react-native-svg';
import CarDrawing from './CarDrawing';
import { FINE_LINE, GROUND_Y } from './coverStyles';

const CELL_SIZE = 11;
const ROW_COUNT = 4;
const POLE_TOP_Y = 22;
// The height of the flag's wave at each edge between its columns.
const WAVE_OFFSETS = [3, 0, 0, 4, 8, 8, 5];

function formatCells(parity) {
  const cells = [];
  for (let column = 0; column < WAVE_OFFSETS.length - 1; column += 1) {
    const slope = WAVE_OFFSETS[column + 1] - WAVE_OFFSETS[column];
    for (let row = (column + parity) % 2; row < ROW_COUNT; row += 2) {
      const corner = `${column * CELL_SIZE} ${row * CELL_SIZE + WAVE_OFFSETS[column]}`;
      cells.push(`M${corner}l${CELL_SIZE} ${slope}v${CELL_SIZE}l${-CELL_SIZE} ${-slope}Z`);
    }
  }
  return cells.join('');
}

const LIGHT_CELLS = formatCells(0);
const DARK_CELLS = formatCells(1);

/** A car under a checkered flag. */
export default function FlagScene({ seed }) {
  return (
    <>
      <G transform={`translate(94 ${POLE_TOP_Y})`}>
        <Path d={DARK_CELLS} fill={COVER_PALETTE.pin} />
        <Path d={LIGHT_CELLS} fill={COVER_PALETTE.onPin} />
        <Path d={`M0 0V${GROUND_Y - POLE_TOP_Y}`} {...FINE_LINE} stroke={COVER_PALETTE.label} />
      </G>
      <CarDrawing seed={seed} />
    </>
  );
}
