import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DriveGate from '../components/drive/DriveGate';
import DriveStatusNotice from '../components/drive/DriveStatusNotice';
import QrCode from '../components/drive/QrCode';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Icon from '../components/ui/Icon';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Text from '../components/ui/Text';
import { useDriveSharing } from '../hooks/useDriveSharing';
import { spacing } from '../theme/tokens';

function DriveInvite({ drive }) {
  const { t } = useTranslation();
  const { shareInvitation, copyLink } = useDriveSharing(drive);
  return (
    <Screen
      header={<AppHeader title={t('drives.invite.title')} subtitle={drive.title} />}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('drives.detail.share')}
          onPress={shareInvitation}
        />
      }
    >
      <DriveStatusNotice drive={drive} />
      <Card style={styles.card}>
        <Text role="heading" variant="title">
          {t('drives.invite.scan')}
        </Text>
        <QrCode text={drive.shareUrl} label={t('drives.invite.qrLabel')} />
        <Text color="textSecondary" align="center">
          {t('drives.invite.hint')}
        </Text>
      </Card>
      <RowGroup>
        <Row
          title={t('drives.invite.copy')}
          subtitle={drive.shareUrl}
          trailing={<Icon name="content-copy" color="textSecondary" />}
          onPress={copyLink}
        />
      </RowGroup>
    </Screen>
  );
}

export default function DriveInviteScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <DriveGate driveId={params.driveId} title={t('drives.invite.title')}>
      {(drive) => <DriveInvite drive={drive} />}
    </DriveGate>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
});
