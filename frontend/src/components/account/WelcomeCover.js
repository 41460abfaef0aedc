import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import BackButton from '../layout/BackButton';
import Text from '../ui/Text';
import RoadArtwork from './RoadArtwork';

export default function WelcomeCover({ hasCloseButton }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.cover}>
      <RoadArtwork layout="welcome" />
      <LinearGradient
        colors={[`${colors.brand}00`, colors.brand]}
        locations={[0.55, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      {hasCloseButton && (
        <BackButton isClose style={[styles.closeButton, { top: insets.top + spacing.md }]} />
      )}
      <Text role="heading" variant="wordmark" color="onBrand" allowFontScaling={false}>
        {t('account.welcome.wordmark')}
      </Text>
      <Text color="onBrandSecondary">{t('account.welcome.tagline')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, minHeight: 320, justifyContent: 'flex-end', padding: spacing.xxl },
  closeButton: { position: 'absolute', left: spacing.xl },
});
