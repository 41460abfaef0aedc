import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

/** An empty, failed, locked or denied state. Each action holds the props of a `Button`. */
export default function Placeholder({ icon, title, message, action, secondaryAction }) {
  const isShort = useWindowDimensions().height < sizes.shortWindow;
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <IconTile icon={icon} size={isShort ? 44 : 64} />
      <Text role="heading" variant={isShort ? 'heading' : 'title'} align="center">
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
  shortCard: { gap: spacing.sm, paddingVertical: spacing.lg, paddingHorizontal: spacing.lg },
  message: { maxWidth: 360 },
  actions: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.sm },
});
