import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import UnavailableDrive, { isDriveUnavailable } from '../components/drive/UnavailableDrive';
import InvitationPreview from '../components/join/InvitationPreview';
import LinkEntry from '../components/join/LinkEntry';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import QueryState from '../components/ui/QueryState';
import { useInvitation } from '../queries/invitations';

function Invitation({ shareToken }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useInvitation(shareToken);
  const isUnavailable = isDriveUnavailable(query.error);
  const attendedDriveId = query.data?.drive.attendance?.driveId;

  useEffect(() => {
    if (isFocused && attendedDriveId) {
      navigation.replace('DriveDetail', { driveId: attendedDriveId });
    }
  }, [navigation, isFocused, attendedDriveId]);

  if (query.data && !isUnavailable) {
    return <InvitationPreview invitation={query.data} onRefresh={query.refetch} />;
  }
  const action = {
    label: t('drives.join.anotherLink'),
    onPress: () => navigation.setParams({ shareToken: undefined }),
  };
  return (
    <Screen header={<AppHeader title={t('drives.join.title')} />}>
      {isUnavailable ? (
        <UnavailableDrive error={query.error} action={action} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

export default function JoinDriveScreen({ navigation, route: { params } }) {
  if (params?.shareToken) {
    return <Invitation key={params.shareToken} shareToken={params.shareToken} />;
  }
  return <LinkEntry onFound={(shareToken) => navigation.setParams({ shareToken })} />;
}
