import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radii, spacing } from '../../theme/tokens';
import RouteCover from '../map/RouteCover';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A list card with a small picture of the line `geometry`. `action` is a button at its end. */
export default function ThumbnailCard({
  geometry,
  title,
  subtitle,
  action,
  onPress,
  style,
  children,
}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card isPadded={false} style={[styles.card, style]}>
      <Touchable label={title} accessibilityHint={subtitle} onPress={onPress} style={styles.main}>
        <RouteCover
          geometry={geometry}
          style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
        />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <Text variant="label">{subtitle}</Text>
          {children}
        </View>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  thumbnail: { width: 84, height: 84, borderRadius: radii.sm, overflow: 'hidden' },
  narrowThumbnail: { width: 60 },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 22, lineHeight: 25 },
});
