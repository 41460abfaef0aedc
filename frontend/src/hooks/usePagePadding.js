import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** Side padding that clears the safe area and centers the content on a wide window. */
export function usePagePadding() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const centeringPadding = (width - sizes.content) / 2;
  return {
    paddingLeft: Math.max(insets.left + spacing.xl, centeringPadding),
    paddingRight: Math.max(insets.right + spacing.xl, centeringPadding),
  };
}
