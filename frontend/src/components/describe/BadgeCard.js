import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Card from '../ui/Card';
import WrapRow from '../ui/WrapRow';

export default function BadgeCard({ children }) {
  return (
    <Card>
      <WrapRow style={styles.badges}>{children}</WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { rowGap: spacing.sm },
});
