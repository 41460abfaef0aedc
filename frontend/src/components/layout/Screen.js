import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import FormScrollView from '../ui/FormScrollView';
import ScreenFrame, { useScrollEndPadding } from './ScreenFrame';

/** A scrolling screen. `header` stays fixed, while `coverHeader` scrolls with the content. */
export default function Screen({ coverHeader, onRefresh, children, ...frameProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pagePadding = usePagePadding();
  const paddingBottom = useScrollEndPadding(frameProps);
  const refreshControl = useRefreshControl(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasCover = Boolean(coverHeader);
  return (
    <ScreenFrame hasCover={hasCover} {...frameProps}>
      <FormScrollView
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.md)}
      >
        {coverHeader}
        <View style={[styles.content, pagePadding, { paddingBottom }]}>{children}</View>
      </FormScrollView>
      {hasCover && isScrolled && (
        <View
          style={[
            styles.statusBarBackground,
            { height: insets.top, backgroundColor: colors.brand },
          ]}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
