import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import Button from './Button';
import Card from './Card';
import SlowNotice from './SlowNotice';
import Text from './Text';

/** A long call that the user waits for, with Cancel. `children` describe it below `title`. */
export default function TaskProgress({ title, onCancel, onRetry, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Card style={styles.card}>
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {children}
        <Button variant="secondary" label={t('cancel')} onPress={onCancel} style={styles.button} />
      </Card>
      <SlowNotice onRetry={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxl },
  button: { marginTop: spacing.md },
});
