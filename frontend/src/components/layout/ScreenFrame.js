import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import ScreenStatusBar from './ScreenStatusBar';

const FLOATING_BUTTON_SIZE = 60;

/** Bottom padding that keeps scrolling content clear of whatever floats above it. */
export function useScrollEndPadding({ footer, floatingAction }) {
  const bottomInset = useBottomInset();
  if (footer) return spacing.lg;
  return bottomInset + spacing.lg + (floatingAction ? FLOATING_BUTTON_SIZE + spacing.md : 0);
}

/** The page behind `Screen` and `ListScreen`: fixed header, fixed footer and floating action. */
export default function ScreenFrame({ header, hasCover, footer, floatingAction, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pagePadding = usePagePadding();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardHeight();
  const footerPadding = keyboardHeight > 0 ? spacing.md : bottomInset;
  const isOnBrand = Boolean(header) || hasCover;
  return (
    <View
      style={[
        styles.page,
        {
          backgroundColor: colors.page,
          paddingTop: isOnBrand ? 0 : Math.max(insets.top, spacing.lg),
          paddingBottom: keyboardHeight,
        },
      ]}
    >
      <ScreenStatusBar isOnBrand={isOnBrand} />
      {header}
      {children}
      {footer && (
        <View
          style={[
            styles.footer,
            pagePadding,
            { paddingBottom: footerPadding, borderColor: colors.divider },
          ]}
        >
          {footer}
        </View>
      )}
      {floatingAction && (
        <IconButton
          icon="plus"
          variant="highlight"
          size={FLOATING_BUTTON_SIZE}
          style={[
            styles.floating,
            { right: pagePadding.paddingRight, bottom: bottomInset + spacing.md },
          ]}
          {...floatingAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
  floating: { position: 'absolute' },
});
