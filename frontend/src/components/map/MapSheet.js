import BottomSheet, { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { SEARCH_FIELD_HEIGHT } from '../ui/SearchField';

const COLLAPSED_CONTENT_HEIGHT = 80;
const MIDDLE_HEIGHT_FRACTION = 0.5;
const FOOTER_HEIGHT = sizes.button + spacing.md;

/**
 * The geometry of a screen with a `MapSheet`. `mapInsets` is the part of the map that the search
 * field and the half-open sheet cover. `List` and `Scroll` scroll correctly inside the sheet.
 */
export function useMapSheetLayout({ hasFooter } = {}) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSidePanel = useIsWideWindow();
  const coveredHeight = useBottomInset() + (hasFooter ? FOOTER_HEIGHT : 0);
  return useMemo(() => {
    const top = insets.top + SEARCH_FIELD_HEIGHT + 2 * spacing.md;
    const middleHeight = Math.round(height * MIDDLE_HEIGHT_FRACTION);
    return {
      isSidePanel,
      snapPoints: [coveredHeight + COLLAPSED_CONTENT_HEIGHT, middleHeight, height - top],
      mapInsets: {
        top,
        right: insets.right,
        bottom: isSidePanel ? insets.bottom : middleHeight,
        left: isSidePanel ? insets.left + sizes.sidePanel : 0,
      },
      contentStyle: {
        gap: spacing.md,
        paddingHorizontal: spacing.xl,
        paddingBottom: coveredHeight + spacing.lg,
      },
      List: isSidePanel ? FlatList : BottomSheetFlatList,
      Scroll: isSidePanel ? ScrollView : BottomSheetScrollView,
    };
  }, [coveredHeight, height, insets, isSidePanel]);
}

/** A sheet with three heights over a map. On a wide window it is a side panel. */
export default function MapSheet({ ref, footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const windowHeight = useWindowDimensions().height;
  const { isSidePanel, snapPoints, mapInsets } = useMapSheetLayout({ hasFooter: Boolean(footer) });
  const surface = { backgroundColor: colors.page, borderColor: colors.divider };
  const footerView = footer && (
    <View style={[styles.footer, surface, { left: insets.left, paddingBottom: bottomInset }]}>
      {footer}
    </View>
  );

  if (isSidePanel) {
    const size = {
      width: mapInsets.left,
      paddingTop: insets.top + spacing.xl,
      paddingLeft: insets.left,
    };
    return (
      <View style={[styles.panel, surface, size]}>
        {children}
        {footerView}
      </View>
    );
  }
  return (
    <>
      <BottomSheet
        // A mounted sheet can settle at the wrong snap point when its window is resized.
        key={windowHeight}
        ref={ref}
        index={1}
        snapPoints={snapPoints}
        accessible={false}
        animateOnMount={false}
        enableDynamicSizing={false}
        backgroundStyle={[styles.sheet, surface]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.fieldBorder }]}
      >
        {children}
      </BottomSheet>
      {footerView}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, bottom: 0, left: 0, ...shadows.raised },
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    ...shadows.raised,
  },
  handle: { width: 40, height: 5, opacity: 0.5 },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
