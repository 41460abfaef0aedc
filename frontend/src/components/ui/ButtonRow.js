import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** A button that fills the width, followed by the square buttons in `trailing`. */
export default function ButtonRow({ trailing, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.main}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  main: { flex: 1 },
});
