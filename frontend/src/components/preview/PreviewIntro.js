import { FREE_PREVIEW_COUNT } from '@cavalcade/core/schemas/account';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useUnits } from '../../hooks/useUnits';
import { useIsSubscriber, useMe } from '../../queries/me';
import { useConsumePreview } from '../../queries/previews';
import { isPaywallError } from '../../services/apiClient';
import { spacing } from '../../theme/tokens';
import { formatRouteTotals } from '../../utils/driveDisplay';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Text from '../ui/Text';

/** Offers the preview of `route`, and calls `onStart` once the server has counted the viewing. */
export default function PreviewIntro({ route, onStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { askConfirmation } = useOverlays();
  const { data: user, isLoading: isAccountLoading } = useMe();
  const isSubscriber = useIsSubscriber();
  const isQuotaUsed = !isSubscriber && user?.previewsUsed >= FREE_PREVIEW_COUNT;
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'previews' });
  const mutation = useConsumePreview({
    onSuccess: onStart,
    onError: (error) => isPaywallError(error) && openPaywall(),
  });

  function confirmFreePreview() {
    return askConfirmation({
      title: t('preview.warning.title'),
      message: t('preview.warning.message'),
      confirmLabel: t('preview.warning.confirm'),
      cancelLabel: t('preview.warning.cancel'),
    });
  }

  async function requestPreview() {
    if (isQuotaUsed) openPaywall();
    else if (isSubscriber || (await confirmFreePreview())) mutation.mutate();
  }

  return (
    <>
      {user && !isSubscriber && (
        <Badge
          tone={isQuotaUsed ? 'neutral' : 'highlight'}
          icon={isQuotaUsed ? 'lock-outline' : 'gift-outline'}
          label={t(isQuotaUsed ? 'preview.used' : 'preview.free')}
        />
      )}
      <Text role="heading" variant="title" numberOfLines={2}>
        {route.title ?? t('preview.unsavedTitle')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {isQuotaUsed ? t('preview.usedMessage') : formatRouteTotals(route, units)}
      </Text>
      {!isPaywallError(mutation.error) && <ErrorNotice error={mutation.error} />}
      <Button
        icon="play"
        label={t(isQuotaUsed ? 'preview.unlock' : 'preview.start')}
        isDisabled={isAccountLoading}
        isLoading={mutation.isPending}
        onPress={requestPreview}
        style={styles.action}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.xs },
});
