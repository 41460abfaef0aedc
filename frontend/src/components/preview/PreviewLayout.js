import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../theme/tokens';
import BackButton from '../layout/BackButton';
import ScreenStatusBar from '../layout/ScreenStatusBar';
import { useLayoutSize } from '../map/useLayoutSize';
import Card from '../ui/Card';

/** A full-screen map from `renderMap(padding)` under a panel of `children`. */
export default function PreviewLayout({ renderMap, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const bottom = useBottomInset();
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const isLandscape = width > height;
  const left = insets.left + spacing.lg;
  const panelWidth = isLandscape ? Math.min(sizes.sidePanel, 0.4 * width) : width - 2 * left;
  const padding = isLandscape
    ? { top: insets.top, right: insets.right, bottom: insets.bottom, left: left + panelWidth }
    : { top: insets.top + sizes.touchTarget, bottom: bottom + (panelSize?.height ?? 0) };

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOnBrand />
      {renderMap(padding)}
      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.statusBarScrim, { height: 1.5 * insets.top }]}
      />
      <BackButton
        variant="raised"
        style={[styles.overlay, { top: insets.top + spacing.md, left }]}
      />
      <View
        onLayout={handlePanelLayout}
        style={[styles.overlay, { bottom, left, width: panelWidth }]}
      >
        <Card>{children}</Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute' },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
