import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** True on a desktop window, a large tablet or a phone in landscape. */
export function useIsWideWindow() {
  const { width, height } = useWindowDimensions();
  return width >= sizes.wideWindow || width > height;
}
