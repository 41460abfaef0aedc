import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePagePadding } from '../../hooks/usePagePadding';
import { sizes, spacing } from '../../theme/tokens';
import RouteCover from '../map/RouteCover';

/** The picture of a `CoverHeader`, with the line clear of its buttons and titles. */
export default function HeaderCover({ geometry, stops }) {
  const insets = useSafeAreaInsets();
  const { paddingLeft, paddingRight } = usePagePadding();
  const padding = {
    top: insets.top + sizes.touchTarget,
    left: paddingLeft - spacing.xl,
    right: paddingRight - spacing.xl,
  };
  return (
    <RouteCover
      geometry={geometry}
      stops={stops}
      align="right"
      padding={padding}
      style={styles.cover}
    />
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
});
