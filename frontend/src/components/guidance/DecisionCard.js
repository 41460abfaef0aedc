import { StyleSheet, View } from 'react-native';
import { shadows, spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** A choice that a driver can make with one tap. Each of `actions` holds the props of a `Button`. */
export default function DecisionCard({ title, message, actions }) {
  const isInline = actions.length === 1;
  return (
    <Card isPadded={false} style={[styles.card, isInline && styles.row]}>
      <View aria-live="polite" style={[styles.texts, isInline && styles.fill]}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        {actions.map((action) => (
          <Button key={action.label} style={!isInline && styles.fill} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, ...shadows.raised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
});
