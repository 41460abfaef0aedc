import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useSignOut } from '../../queries/account';
import { selectGuidanceSession } from '../../store/guidance';
import { selectWrites } from '../../store/writes';
import Row from '../ui/Row';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { askConfirmation, showError } = useOverlays();
  const unsentCount = useSelector(selectWrites).length;
  const isDriving = Boolean(useSelector(selectGuidanceSession));
  const signOut = useSignOut();

  async function confirmSignOut() {
    const warnings = [
      unsentCount > 0 && t('account.signOut.unsent', { count: unsentCount }),
      isDriving && t('account.signOut.driving'),
    ].filter(Boolean);
    const isConfirmed = await askConfirmation({
      title: t('account.signOut.title'),
      message: warnings.join(' ') || t('account.signOut.message'),
      confirmLabel: t(
        warnings.length > 0 ? 'account.signOut.confirmLoss' : 'account.signOut.label',
      ),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) signOut.mutate(undefined, { onError: showError });
  }

  return (
    <Row
      icon="logout"
      title={t('account.signOut.label')}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
