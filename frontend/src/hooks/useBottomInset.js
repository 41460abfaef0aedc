import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** Height at the bottom of the screen that the home bar covers, with the tab bar inside a tab. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return Math.max(insets.bottom, spacing.lg) + (isInsideTab ? sizes.tabBar : 0);
}
