import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import BackButton from './BackButton';
import HeaderSurface from './HeaderSurface';

/** `action` is one `IconButton` of the `onBrand` variant. */
export default function AppHeader({ title, subtitle, action, hasBackButton = true }) {
  return (
    <HeaderSurface>
      <View style={styles.row}>
        <View style={styles.side}>{hasBackButton && <BackButton />}</View>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color="onBrand" align="center" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onBrandSecondary" align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  side: { width: sizes.touchTarget, minHeight: sizes.touchTarget },
  titles: { flex: 1 },
});
