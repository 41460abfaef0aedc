import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Text from '../ui/Text';

/** The large title of a tab, under an optional line of context. */
export default function PageTitle({ overline, title, actions }) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        {Boolean(overline) && <Text color="textSecondary">{overline}</Text>}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
