import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';

/** A request that waits for an answer. Each action holds the props of a `Button`. */
export default function RequestCard({ acceptAction, declineAction, ...rowProps }) {
  return (
    <Card isPadded={false}>
      <Row {...rowProps} />
      <View style={styles.actions}>
        <Button isCompact variant="secondary" style={styles.action} {...declineAction} />
        <Button isCompact variant="highlight" style={styles.action} {...acceptAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  action: { flex: 1 },
});
