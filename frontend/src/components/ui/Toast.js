import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { shadows, sizes, spacing } from '../../theme/tokens';
import Notice from './Notice';
import RisingView from './RisingView';

const BRIEF_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 7000;

/** A short message above the tab bar or the footer. `toast.action` is `{ label, onPress }`. */
export default function Toast({ toast, onHide }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const coveredHeight = Math.max(insets.bottom, useKeyboardHeight());
  const { message, action, isError } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <RisingView style={[styles.position, { bottom: coveredHeight + sizes.tabBar + spacing.xxl }]}>
      <Notice
        message={message}
        tone={isError ? 'negative' : 'brand'}
        icon={isError ? 'alert-circle-outline' : 'information-outline'}
        action={action && { label: action.label, onPress: runAction }}
        style={[
          styles.toast,
          !action && styles.passive,
          { borderColor: isError ? colors.negative : colors.brandOutline },
        ]}
      />
    </RisingView>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: sizes.sidePanel, borderWidth: 1, ...shadows.raised },
  passive: { pointerEvents: 'none' },
});
