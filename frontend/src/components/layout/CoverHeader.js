import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import BackButton from './BackButton';
import HeaderSurface from './HeaderSurface';

const LONG_TITLE_LENGTH = 20;
const VERY_LONG_TITLE_LENGTH = 36;

function getTitleVariant(title, isNarrow) {
  if (title.length > VERY_LONG_TITLE_LENGTH) return 'heading';
  return isNarrow || title.length > LONG_TITLE_LENGTH ? 'title' : 'display';
}

/** A tall header over the picture `cover`. The titles leave its right side free. */
export default function CoverHeader({
  cover,
  badge,
  title,
  subtitle,
  actions,
  isClose,
  onBack,
  height = 260,
}) {
  const titleVariant = getTitleVariant(title, useIsNarrowWindow());
  return (
    <HeaderSurface minHeight={height}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {cover}
      </View>
      <View style={styles.buttons}>
        <BackButton isClose={isClose} onPress={onBack} style={styles.backButton} />
        {actions}
      </View>
      <View style={styles.titles}>
        {badge}
        <Text role="heading" variant={titleVariant} color="onBrand" style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onBrandSecondary" style={styles.title}>
            {subtitle}
          </Text>
        )}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  backButton: { marginRight: 'auto' },
  titles: { gap: spacing.xs },
  title: { width: '56%' },
});
