import { getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatDriveStart } from '../../utils/driveDisplay';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** A drive that was created without signal. It has no link until the server has it. */
export default function UnsentDriveCard({ drive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = getTimeZone(getMeetingPoint(drive));
  return (
    <Card
      label={`${drive.title}, ${t('sync.pending')}`}
      onPress={() => navigation.navigate('UnsentChanges')}
      style={styles.card}
    >
      <Badge label={t('sync.pending')} icon="cloud-upload-outline" tone="caution" />
      <Text variant="title">{drive.title}</Text>
      <Text variant="label">{formatDriveStart({ ...drive, timeZone })}</Text>
      <Text variant="caption" color="textSecondary">
        {t('drives.list.unsent')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
