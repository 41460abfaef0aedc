import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDismissKey } from '../../hooks/useDismissKey';

/** Dims the screen behind `children`. A tap outside them or the back key calls `onDismiss`. */
export default function Scrim({ onDismiss, style, children }) {
  const { colors } = useTheme();
  useDismissKey(onDismiss);
  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </View>
  );
}
