import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useDrive } from '../../queries/drives';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import QueryState from '../ui/QueryState';
import UnavailableDrive, { isDriveUnavailable } from './UnavailableDrive';

/** Calls `children(drive, query)` once the drive is loaded, and otherwise shows why it is not. */
export default function DriveGate({ driveId, title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDrive(driveId);
  useRefetchOnFocus(query);
  const isUnavailable = isDriveUnavailable(query.error);
  if (query.data && !isUnavailable) return children(query.data, query);

  const action = { label: t('drives.list.title'), onPress: () => navigation.popTo('Home') };
  return (
    <Screen header={<AppHeader title={title} />}>
      {isUnavailable ? (
        <UnavailableDrive error={query.error} action={action} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
