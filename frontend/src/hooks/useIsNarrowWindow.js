import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowWindow;
}
