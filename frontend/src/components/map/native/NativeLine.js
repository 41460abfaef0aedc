import { getLineStyle } from '@cavalcade/core/map/lineStyles';
import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useMapPalette } from '../useMapPalette';
import { toCoordinate } from './conversions';

/** Android measures patterns in physical pixels, and its dots take up the width of the line. */
function getDashPattern({ dash, cap, width }) {
  if (!dash || Platform.OS !== 'android') return dash;
  const [dashLength, gapLength] = dash;
  const lengths = [dashLength, cap === 'round' ? gapLength - width : gapLength];
  return lengths.map((length) => length * PixelRatio.get());
}

function NativeLine({ id, points, kind, color }) {
  const style = getLineStyle({ kind, color }, useMapPalette());
  const coordinates = useMemo(() => points.map(toCoordinate), [points]);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={style.casingColor}
        strokeWidth={style.casingWidth}
        lineCap="butt"
        lineJoin="round"
        zIndex={0}
      />
      <Polyline
        testID={id}
        coordinates={coordinates}
        strokeColor={style.color}
        strokeWidth={style.width}
        lineCap={style.cap}
        lineJoin="round"
        lineDashPattern={getDashPattern(style)}
        zIndex={style.order + 1}
      />
    </>
  );
}

export default memo(NativeLine);
