import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useIsSlow } from '../../hooks/useIsSlow';
import { spacing } from '../../theme/tokens';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

export default function PlanningProgress({ text, onCancel, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSlow = useIsSlow(true);
  useDismissKey(onCancel);
  return (
    <Screen header={<AppHeader title={t('describe.title')} />}>
      <Card style={styles.card}>
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
        <Text role="heading" variant="title" align="center">
          {t('describe.progress.title')}
        </Text>
        <Text color="textSecondary" align="center" numberOfLines={5}>
          {t('describe.progress.quote', { text })}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxl },
  button: { marginTop: spacing.md },
});
