import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import { TONES } from './tones';

export default function Badge({ label, icon, tone = 'highlight', style }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="small" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
