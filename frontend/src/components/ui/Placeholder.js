import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

/** An empty, failed, locked or denied state. Each action holds the props of a `Button`. */
export default function Placeholder({ icon, title, message, action, secondaryAction }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={64} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  message: { maxWidth: 360 },
  actions: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.sm },
});
