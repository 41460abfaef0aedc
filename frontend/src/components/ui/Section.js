import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Text from './Text';

export default function Section({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.text}>
        {title}
      </Text>
      {children}
      {Boolean(footnote) && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
