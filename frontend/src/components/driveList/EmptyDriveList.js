import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Placeholder from '../ui/Placeholder';

export default function EmptyDriveList({ period, hasPastDrives }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (period === 'past') {
    return (
      <Placeholder
        icon="history"
        title={t('drives.list.noPastTitle')}
        message={t('drives.list.noPastMessage')}
        action={{
          label: t('drives.list.record'),
          icon: 'record-circle-outline',
          onPress: () => navigation.navigate('Record'),
        }}
      />
    );
  }
  return (
    <Placeholder
      icon="steering"
      title={t(hasPastDrives ? 'drives.list.noUpcomingTitle' : 'drives.list.emptyTitle')}
      message={t('drives.list.emptyMessage')}
      action={{
        label: t('drives.list.emptyCreate'),
        icon: 'plus',
        onPress: () => navigation.navigate('DriveForm'),
      }}
      secondaryAction={{
        label: t('drives.list.emptyPaste'),
        icon: 'link-variant',
        onPress: () => navigation.navigate('JoinDrive'),
      }}
    />
  );
}
