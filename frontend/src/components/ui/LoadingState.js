import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsSlow } from '../../hooks/useIsSlow';
import { spacing } from '../../theme/tokens';
import Notice from './Notice';
import Skeleton from './Skeleton';

const DEFAULT_HEIGHTS = [140, 72, 72];

/** A skeleton with a spinner, which offers Retry once the call is slow. */
export default function LoadingState({ skeletonHeights = DEFAULT_HEIGHTS, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSlow = useIsSlow(true);
  return (
    <View style={styles.stack}>
      {isSlow && (
        <Notice
          icon="timer-sand"
          message={t('slow')}
          action={{ label: t('retry'), onPress: onRetry }}
        />
      )}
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
