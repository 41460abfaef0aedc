import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Button from './Button';
import RisingView from './RisingView';
import Scrim from './Scrim';
import Text from './Text';

export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Scrim onDismiss={() => onAnswer(false)} style={styles.scrim}>
      <RisingView
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.divider }]}
      >
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="plain"
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </RisingView>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: sizes.sidePanel,
    maxHeight: '90%',
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  content: {
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  message: { marginBottom: spacing.md },
});
