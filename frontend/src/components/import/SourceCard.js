import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

export default function SourceCard({ icon, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} size={44} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
