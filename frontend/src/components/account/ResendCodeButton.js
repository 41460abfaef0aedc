import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useRequestEmailCode } from '../../queries/account';
import Button from '../ui/Button';
import Text from '../ui/Text';

const RESEND_DELAY_S = 30;

/** A new code replaces the one in transit, so it is offered after a delay unless `isCodeExpired`. */
export default function ResendCodeButton({ email, isCodeExpired, onSent }) {
  const { t } = useTranslation();
  const { showError, showToast } = useOverlays();
  const requestCode = useRequestEmailCode();
  const [remainingS, setRemainingS] = useState(RESEND_DELAY_S);

  useEffect(() => {
    if (remainingS === 0) return undefined;
    const timer = setTimeout(() => setRemainingS(remainingS - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingS]);

  function handleSent() {
    setRemainingS(RESEND_DELAY_S);
    showToast(t('account.code.resent'));
    onSent();
  }

  if (remainingS > 0 && !isCodeExpired) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('account.code.resendIn', { remainingS })}
      </Text>
    );
  }

  return (
    <Button
      variant="secondary"
      label={t('account.code.resend')}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}
