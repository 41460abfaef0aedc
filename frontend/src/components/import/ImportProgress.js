import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsSlow } from '../../hooks/useIsSlow';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

function getTitleKey(source) {
  if (source.file) return 'imports.progress.file';
  return source.url ? 'imports.progress.link' : 'imports.progress.recording';
}

export default function ImportProgress({ source, onCancel, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSlow = useIsSlow(true);
  return (
    <>
      <Card style={styles.card}>
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
        <Text role="heading" variant="title" align="center">
          {t(getTitleKey(source))}
        </Text>
        {source.file && (
          <Text variant="strong" align="center" numberOfLines={2}>
            {source.file.name}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {t('imports.progress.message')}
        </Text>
        <Button variant="secondary" label={t('cancel')} onPress={onCancel} style={styles.button} />
      </Card>
      {isSlow && (
        <Notice
          icon="timer-sand"
          message={t('slow')}
          action={{ label: t('retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxl },
  button: { marginTop: spacing.md },
});
