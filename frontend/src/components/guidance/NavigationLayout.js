import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

const MAX_SIDE_WIDTH = 360;
const MIN_SIDE_WIDTH = 312;
const SIDE_WIDTH_FRACTION = 0.42;

/**
 * Places `banner` and `panel` above and below the open map, or beside it in landscape. `children`
 * float over the open map, with `cards` below them. `renderMap(insets)` receives the covered margins.
 */
export default function NavigationLayout({ renderMap, banner, cards, panel, children }) {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [openArea, setOpenArea] = useState({ x: 0, y: 0, width, height });
  const [cardsHeight, setCardsHeight] = useState(0);
  const isLandscape = width > height;
  const sideWidth = Math.max(MIN_SIDE_WIDTH, Math.min(MAX_SIDE_WIDTH, width * SIDE_WIDTH_FRACTION));
  const mapInsets = {
    top: openArea.y,
    left: openArea.x,
    right: Math.max(0, width - openArea.x - openArea.width),
    bottom:
      Math.max(0, height - openArea.y - openArea.height) +
      (cardsHeight && cardsHeight + spacing.md),
  };
  const safeMargins = {
    marginTop: safeArea.top,
    marginRight: safeArea.right,
    marginBottom: safeArea.bottom,
  };

  return (
    <View style={[styles.screen, isLandscape && styles.landscape]}>
      {renderMap(mapInsets)}
      <View
        style={
          isLandscape && [
            styles.side,
            { width: sideWidth, marginLeft: Math.max(safeArea.left, spacing.md) },
          ]
        }
      >
        {banner}
        {isLandscape && panel}
      </View>
      <View
        onLayout={({ nativeEvent }) => setOpenArea(nativeEvent.layout)}
        style={[styles.openArea, isLandscape && safeMargins]}
      >
        {children}
        <View
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
          style={styles.cards}
        >
          {cards}
        </View>
      </View>
      {!isLandscape && panel}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscape: { flexDirection: 'row' },
  cards: { gap: spacing.sm },
  side: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  openArea: { flex: 1, gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
});
