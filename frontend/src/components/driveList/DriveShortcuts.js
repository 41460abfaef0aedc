import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function DriveShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="map-marker-path" />}
        title={t('drives.list.savedRoutes')}
        subtitle={t('drives.list.savedRoutesHint')}
        onPress={() => navigation.navigate('Plan')}
      />
      <Row
        leading={<IconTile icon="record-circle-outline" />}
        title={t('drives.list.record')}
        subtitle={t('drives.list.recordHint')}
        onPress={() => navigation.navigate('Record')}
      />
    </RowGroup>
  );
}
