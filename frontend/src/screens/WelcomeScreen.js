import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import LegalLinks from '../components/account/LegalLinks';
import SignInOptions from '../components/account/SignInOptions';
import WelcomeCover from '../components/account/WelcomeCover';
import ScreenStatusBar from '../components/layout/ScreenStatusBar';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import { radii, sizes, spacing } from '../theme/tokens';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOpenedByGuest = useRoute().name === 'SignIn';
  const isWide = useIsWideWindow();
  const paddingBottom = useBottomInset();

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.brand }}
      contentContainerStyle={[styles.page, isWide && styles.widePage]}
    >
      <ScreenStatusBar isOnBrand />
      <WelcomeCover hasCloseButton={isOpenedByGuest} />
      <View
        style={[
          styles.panel,
          isWide && styles.widePanel,
          { backgroundColor: colors.page, paddingBottom },
        ]}
      >
        {isWide && (
          <Text variant="display" align="center" style={styles.pitch}>
            {t('account.welcome.pitch')}
          </Text>
        )}
        <SignInOptions />
        <View>
          {!isOpenedByGuest && (
            <Touchable
              label={t('account.welcome.join')}
              onPress={() => navigation.navigate('JoinDrive')}
              style={styles.joinLink}
            >
              <Text color="textSecondary" align="center">
                {t('account.welcome.invited')}{' '}
                <Text variant="strong">{t('account.welcome.join')}</Text>
              </Text>
            </Touchable>
          )}
          <LegalLinks />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  widePage: { flexDirection: 'row' },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  widePanel: {
    width: sizes.sidePanel,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: radii.lg,
  },
  pitch: { paddingHorizontal: spacing.xxl, marginBottom: spacing.lg },
  joinLink: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
});
