import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { isSubscriptionActive } from '../../services/currentUser';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../context/ThemeContext';
import HeaderSurface from '../layout/HeaderSurface';
import Badge from '../ui/Badge';
import IconButton from '../ui/IconButton';
import PersonAvatar from '../ui/PersonAvatar';
import Text from '../ui/Text';

/** `user` is undefined for a guest, and until the account has loaded. */
export default function AccountHeader({ user, isGuest }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isSubscriber = isSubscriptionActive(user);

  return (
    <HeaderSurface>
      <View style={styles.row}>
        <PersonAvatar
          name={user?.displayName}
          icon="steering"
          colorKey={user?.id}
          size={isNarrow ? 52 : 68}
          style={[styles.avatar, { borderColor: colors.onBrand }]}
        />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="onBrand"
            numberOfLines={2}
          >
            {user?.displayName ?? t(isGuest ? 'account.me.guest' : 'tabs.me')}
          </Text>
          {user && (
            <Badge
              label={t(isSubscriber ? 'billing.name' : 'billing.freePlan')}
              tone={isSubscriber ? 'highlight' : 'onBrand'}
            />
          )}
        </View>
        {user && (
          <IconButton
            icon="pencil-outline"
            variant="onBrand"
            label={t('account.me.editProfile')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  avatar: { borderWidth: 3 },
  texts: { flex: 1, gap: spacing.xs },
});
