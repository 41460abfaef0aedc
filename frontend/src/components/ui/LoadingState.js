import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import Skeleton from './Skeleton';
import SlowNotice from './SlowNotice';

const DEFAULT_HEIGHTS = [140, 72, 72];

/** A skeleton with a spinner, which offers Retry once the call is slow. */
export default function LoadingState({ skeletonHeights = DEFAULT_HEIGHTS, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      <SlowNotice onRetry={onRetry} />
      <View>
        <Skeleton heights={skeletonHeights} />
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.textSecondary}
          style={styles.spinner}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  spinner: { position: 'absolute', top: spacing.xl, right: spacing.xl },
});
