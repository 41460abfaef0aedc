import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import UnsentChangeCard from '../components/sync/UnsentChangeCard';
import Button from '../components/ui/Button';
import Placeholder from '../components/ui/Placeholder';
import { useServices } from '../context/ServicesContext';
import { selectUnsentWrites } from '../store/writes';

export default function UnsentChangesScreen() {
  const { t } = useTranslation();
  const { writeQueue } = useServices();
  const writes = useSelector(selectUnsentWrites);
  const hasWaitingWrite = writes.some((write) => !write.failure);
  return (
    <Screen
      header={<AppHeader title={t('sync.title')} />}
      footer={
        hasWaitingWrite && (
          <Button
            label={t('sync.sendNow')}
            icon="cloud-upload-outline"
            onPress={writeQueue.sendPending}
          />
        )
      }
    >
      {writes.length === 0 && (
        <Placeholder
          icon="cloud-check-outline"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
      {writes.map((write) => (
        <UnsentChangeCard key={write.id} write={write} />
      ))}
    </Screen>
  );
}
