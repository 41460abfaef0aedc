import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export default function DropOverlay() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.brand }]}>
      <View style={[styles.target, { borderColor: colors.highlight }]}>
        <Icon name="tray-arrow-down" size={64} color="highlight" />
        <Text variant="display" color="onBrand" align="center">
          {t('imports.file.drop')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    margin: spacing.xxl,
    borderRadius: radii.lg,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
});
