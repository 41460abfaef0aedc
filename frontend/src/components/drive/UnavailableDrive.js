import { useTranslation } from 'react-i18next';
import Placeholder from '../ui/Placeholder';

const ICONS_BY_ERROR_CODE = {
  attendeeRemoved: 'account-remove-outline',
  driveCancelled: 'calendar-remove',
  invalidLink: 'link-variant-off',
  notFound: 'link-variant',
};

/** Whether `error` means that the drive is gone for this viewer, so that a retry cannot help. */
export function isDriveUnavailable(error) {
  return error?.code in ICONS_BY_ERROR_CODE;
}

export default function UnavailableDrive({ error, action }) {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon={ICONS_BY_ERROR_CODE[error.code]}
      title={t(`drives.unavailable.${error.code}.title`)}
      message={t(`drives.unavailable.${error.code}.message`)}
      action={action}
    />
  );
}
