import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useTranslation } from 'react-i18next';
import { useUpdateAttendance } from '../../queries/attendance';
import { ROLE_ICONS } from '../../utils/driveDisplay';
import VehiclePicker from '../garage/VehiclePicker';
import DriveReminderRow from '../reminders/DriveReminderRow';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import NameVisibilityRow from './NameVisibilityRow';

/** The viewer's vehicle, role, name visibility and reminder for `drive`. */
export default function OwnAttendance({ drive }) {
  const { t } = useTranslation();
  const { mutate: updateAttendance } = useUpdateAttendance(drive);
  const { attendance, isOrganizer } = drive;
  const isActive = isDriveActive(drive);
  if (!isActive && isOrganizer) return null;
  return (
    <Section title={t('drives.detail.you')}>
      {isActive && (
        <VehiclePicker
          vehicleId={attendance.vehicleId}
          onChange={(vehicleId) => updateAttendance({ vehicleId })}
        />
      )}
      {isActive && attendance.role && (
        <RowGroup>
          <Row
            icon={ROLE_ICONS[attendance.role]}
            title={t(`drives.roleOffer.${attendance.role}.held`)}
            trailing={
              <Button
                isCompact
                variant="secondary"
                label={t('drives.roleOffer.resign')}
                onPress={() => updateAttendance({ role: null })}
              />
            }
          />
        </RowGroup>
      )}
      {!isOrganizer && (
        <RowGroup>
          <NameVisibilityRow
            value={attendance.isNameVisible}
            onChange={(isNameVisible) => updateAttendance({ isNameVisible })}
          />
        </RowGroup>
      )}
      {drive.status === 'planned' && <DriveReminderRow drive={drive} />}
    </Section>
  );
}
