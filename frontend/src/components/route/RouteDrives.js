import { formatDate } from '@cavalcade/core/text/dateTime';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** The way to organize a drive on `route`, and the drives that are already planned on it. */
export default function RouteDrives({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="account-multiple-plus-outline" />}
        title={t('planner.detail.createDrive')}
        subtitle={t('planner.detail.createDriveHint')}
        onPress={() => navigation.navigate('DriveForm', { routeId: route.id })}
      />
      {route.activeDrives?.map((drive) => (
        <Row
          key={drive.id}
          leading={<IconTile icon="steering" />}
          title={drive.title}
          subtitle={formatDate(drive.startsAt, drive.timeZone)}
          onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
        />
      ))}
    </RowGroup>
  );
}
