import { completePadding } from '@cavalcade/core/map/viewport';
import { useWindowDimensions } from 'react-native';
import { useLayoutSize } from './useLayoutSize';
import { useStableValue } from './useStableValue';

/** Returns `[{ width, height, padding }, handleLayout]`. Until measured, the map is as large as the window. */
export function useMapLayout(padding, fixedSize) {
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useLayoutSize();
  const { width, height } = fixedSize ?? measuredSize ?? windowSize;
  return [useStableValue({ width, height, padding: completePadding(padding) }), handleLayout];
}
