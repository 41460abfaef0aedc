import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useTranslation } from 'react-i18next';
import { useDriveMenu } from '../../hooks/useDriveMenu';
import { useDriveSharing } from '../../hooks/useDriveSharing';
import IconButton from '../ui/IconButton';
import DriveHeader from './DriveHeader';

/** The cover of a drive for an attendee, with its organizer, Share and the menu. */
export default function DriveDetailHeader({ drive, route }) {
  const { t } = useTranslation();
  const { shareInvitation } = useDriveSharing(drive);
  const { openMenu, isBusy } = useDriveMenu(drive, route);
  const organizerText =
    drive.organizerName && t('drives.detail.organizedBy', { name: drive.organizerName });
  return (
    <DriveHeader
      drive={drive}
      route={route}
      subtitle={drive.isOrganizer ? t('drives.detail.organizedByYou') : organizerText}
      actions={
        <>
          {isDriveActive(drive) && (
            <IconButton
              variant="onBrand"
              icon="share-variant-outline"
              label={t('drives.detail.share')}
              onPress={shareInvitation}
            />
          )}
          <IconButton
            variant="onBrand"
            icon="dots-horizontal"
            label={t('more')}
            isLoading={isBusy}
            onPress={openMenu}
          />
        </>
      }
    />
  );
}
