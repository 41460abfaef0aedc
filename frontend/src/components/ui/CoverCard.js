import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radii, spacing } from '../../theme/tokens';
import Badge from './Badge';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/**
 * The list card of a drive or an event. A badge and the titles in `children` lie over the picture
 * `cover`, above a line with `dateText` and `trailing`.
 */
export default function CoverCard({
  cover,
  coverHeight,
  badgeProps,
  dateText,
  trailing,
  children,
  ...cardProps
}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card isPadded={false} style={styles.card} {...cardProps}>
      <View style={[styles.cover, { minHeight: coverHeight }]}>
        {cover}
        <Badge {...badgeProps} />
        <View style={styles.titles}>{children}</View>
      </View>
      <View style={styles.footer}>
        {!isNarrow && <Icon name="calendar-blank-outline" size={20} color="textSecondary" />}
        <Text variant="label" style={styles.date}>
          {dateText}
        </Text>
        {trailing}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  cover: { justifyContent: 'space-between', gap: spacing.md, padding: spacing.lg },
  titles: { width: '53%', gap: spacing.xs },
  footer: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  date: { flex: 1 },
});
