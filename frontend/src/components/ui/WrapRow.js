import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Lays out chips or badges in a row that wraps. */
export default function WrapRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
