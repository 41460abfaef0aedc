import Button from '@cavalcade/frontend/src/components/ui/Button';
import Icon from '@cavalcade/frontend/src/components/ui/Icon';
import Text from '@cavalcade/frontend/src/components/ui/Text';
import { spacing } from '@cavalcade/frontend/src/theme/tokens';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TemplateCard from './TemplateCard';

/** Render it with the alert's `key`, so that each alert has its own timeout. */
export default function AlertCard({ alert }) {
  const { icon, title, detail, action, dismissLabel, durationMs, onDismiss } = alert;
  const [handleTimeout] = useState(() => onDismiss);
  useEffect(() => {
    const timer = setTimeout(handleTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [handleTimeout, durationMs]);

  return (
    <TemplateCard>
      <View style={styles.row}>
        <Icon name={icon} size={28} />
        <View style={styles.fill}>
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      <View style={styles.row}>
        <Button
          isCompact
          variant="secondary"
          label={dismissLabel}
          onPress={onDismiss}
          style={styles.fill}
        />
        {action && (
          <Button isCompact label={action.label} onPress={action.onPress} style={styles.fill} />
        )}
      </View>
    </TemplateCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
