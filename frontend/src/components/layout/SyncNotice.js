import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connection';
import { selectUnsentWrites } from '../../store/writes';
import Notice from '../ui/Notice';

/**
 * Says when there is no signal, or when changes are waiting or were refused. Without `hasContent`
 * the screen's own failed state reports the missing signal.
 */
export default function SyncNotice({ hasContent = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const writes = useSelector(selectUnsentWrites);
  const failedCount = writes.filter((write) => write.failure).length;
  const action = { label: t('sync.review'), onPress: () => navigation.navigate('UnsentChanges') };

  if (failedCount > 0) {
    return (
      <Notice
        tone="negative"
        icon="cloud-alert-outline"
        message={t('sync.failed', { count: failedCount })}
        action={action}
      />
    );
  }
  if (writes.length > 0) {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={isOnline ? undefined : t('noSignal')}
        message={t('sync.waiting', { count: writes.length })}
        action={action}
      />
    );
  }
  if (isOnline || !hasContent) return null;
  return <Notice icon="signal-off" title={t('noSignal')} message={t('sync.offline')} />;
}
