import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

/** Stands in for a paid section and opens the paywall on `feature`. */
export default function LockedCard({ feature, icon, title, message, actionLabel }) {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <Row leading={<IconTile icon={icon} />} title={title} subtitle={message} />
      <Button
        isCompact
        variant="highlight"
        icon="lock-open-variant-outline"
        label={actionLabel}
        onPress={() => navigation.navigate('Paywall', { feature })}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
