import { getLineStyle } from '@cavalcade/core/map/lineStyles';
import { buildLineData, createStroke } from '@cavalcade/core/map/svgPaths';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useMapPalette } from '../useMapPalette';

function SvgLine({ id, points, kind, color, canvas }) {
  const style = getLineStyle({ kind, color }, useMapPalette());
  const data = buildLineData(points, canvas);
  if (data === '') return null;
  return (
    <>
      <Path {...createStroke(data, style.casingColor, style.casingWidth)} strokeLinecap="butt" />
      <Path
        testID={`map-line-${id}`}
        {...createStroke(data, style.color, style.width)}
        strokeLinecap={style.cap}
        strokeDasharray={style.dash}
      />
    </>
  );
}

export default memo(SvgLine);
