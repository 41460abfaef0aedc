import { formatVehicleName } from '@cavalcade/core/schemas/vehicle';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useAttendeeMenuItems } from '../../hooks/useAttendeeMenuItems';
import { joinDetails } from '../../utils/joinDetails';
import Badge from '../ui/Badge';
import PersonAvatar from '../ui/PersonAvatar';
import Row from '../ui/Row';

const STATE_TONES = { going: 'positive', maybe: 'caution', no: 'neutral', removed: 'negative' };

export default function AttendeeRow({ drive, attendee }) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const items = useAttendeeMenuItems(drive, attendee);
  const { label, role, offeredRole, vehicle } = attendee;
  const state = attendee.isRemoved ? 'removed' : attendee.rsvp;
  const stateLabel = t(`drives.badges.${state}`);
  const title = attendee.isSelf ? t('drives.attendees.self', { name: label }) : label;
  const facts = [
    role && t(`drives.roles.${role}`),
    offeredRole && t(`drives.attendees.offered.${offeredRole}`),
    attendee.isOrganizer && t('drives.attendees.organizer'),
    vehicle && formatVehicleName(vehicle),
  ];
  return (
    <Row
      label={`${title}, ${stateLabel}`}
      leading={
        attendee.anonymous ? <PersonAvatar colorKey={attendee.id} /> : <PersonAvatar name={label} />
      }
      title={title}
      subtitle={joinDetails(facts)}
      trailing={<Badge label={stateLabel} tone={STATE_TONES[state]} />}
      onPress={items.length > 0 ? () => showMenu({ title, items }) : undefined}
    />
  );
}
