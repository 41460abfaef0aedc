import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import StatTile from './StatTile';

/** Key figures side by side. Each of `stats` is `{ value, label }`. */
export default function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatTile key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
