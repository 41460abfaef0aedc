import { useTranslation } from 'react-i18next';
import { useUpdateAttendance } from '../../queries/attendance';
import { ROLE_ICONS } from '../../utils/driveDisplay';
import IconTile from '../ui/IconTile';
import RequestCard from './RequestCard';

/** The organizer's request to be lead or sweep, if there is one. */
export default function RoleOffer({ drive }) {
  const { t } = useTranslation();
  const { mutate: updateAttendance } = useUpdateAttendance(drive);
  const role = drive.attendance.offeredRole;
  if (!role) return null;
  return (
    <RequestCard
      leading={<IconTile icon={ROLE_ICONS[role]} />}
      title={t(`drives.roleOffer.${role}.title`)}
      subtitle={`${t(`drives.roleOffer.${role}.duty`)} ${t('drives.roleOffer.consequence')}`}
      acceptAction={{
        label: t('drives.roleOffer.accept'),
        onPress: () => updateAttendance({ role }),
      }}
      declineAction={{
        label: t('drives.roleOffer.decline'),
        onPress: () => updateAttendance({ role: null }),
      }}
    />
  );
}
