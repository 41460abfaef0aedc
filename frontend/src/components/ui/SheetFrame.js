import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { radii, spacing } from '../../theme/tokens';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import RisingView from './RisingView';
import Scrim from './Scrim';
import Text from './Text';

/** A titled sheet at the bottom of a phone, or in the middle of a wide window. */
export default function SheetFrame({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isCentered = useIsWideWindow() && keyboardHeight === 0;
  const surface = {
    backgroundColor: colors.page,
    borderColor: colors.divider,
    marginTop: insets.top + spacing.lg,
    paddingBottom: Math.max(keyboardHeight, insets.bottom, spacing.md),
  };
  return (
    <Scrim onDismiss={onClose}>
      <View style={[styles.position, isCentered && styles.widePosition]}>
        <RisingView style={[styles.sheet, isCentered && styles.wideSheet, surface]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
          </View>
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </RisingView>
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  position: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  widePosition: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  wideSheet: { borderWidth: 1, borderRadius: radii.lg, marginBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
