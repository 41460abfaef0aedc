import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useStartPreview } from '../../hooks/useStartPreview';
import { useStopMenu } from '../../hooks/useStopMenu';
import { useUnits } from '../../hooks/useUnits';
import { getMeetingPlace } from '../../services/guidance/meetingPlace';
import { describeJoinOffer, getStopName } from '../../services/guidance/stopText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';

function getChoiceProps(isSelected) {
  const icon = isSelected ? 'check-circle' : 'circle-outline';
  return {
    role: 'radio',
    'aria-checked': isSelected,
    trailing: <Icon name={icon} size={24} color={isSelected ? 'accent' : 'fieldBorder'} />,
  };
}

/** Where a driver who is away from the start joins `route`. At the start it renders nothing. */
export default function EntryPicker({ route, drive, entry, onChange }) {
  const { t } = useTranslation();
  const units = useUnits();
  const showStopMenu = useStopMenu();
  const preview = useStartPreview(route);
  if (preview?.phase !== 'approaching') return null;

  const stops = getAnnouncedStops(route.stops);
  const chosenStop = stops.find((stop) => stop.id === entry.stopId);
  const origin = drive ? getMeetingPlace(drive, route) : stops[0];
  const distance = formatDistance(getDistanceM(preview.position, origin), units);
  return (
    <Section title={t('guidance.start.entry')}>
      <RowGroup>
        <Row
          icon="flag-outline"
          title={t(drive ? 'guidance.start.toMeeting' : 'guidance.start.toStart')}
          subtitle={t('guidance.start.away', { name: getStopName(origin), distance })}
          onPress={() => onChange({ type: 'start' })}
          {...getChoiceProps(entry.type === 'start')}
        />
        {preview.joinOffer && (
          <Row
            icon="call-merge"
            title={t('guidance.actions.joinHere')}
            subtitle={describeJoinOffer(preview.joinOffer, units)}
            onPress={() => onChange({ type: 'here' })}
            {...getChoiceProps(entry.type === 'here')}
          />
        )}
        <Row
          icon="map-marker-right-outline"
          title={t('guidance.actions.meetAtStop')}
          subtitle={chosenStop ? getStopName(chosenStop) : t('guidance.actions.meetAtStopDetail')}
          onPress={() => showStopMenu(stops, (stop) => onChange({ type: 'stop', stopId: stop.id }))}
          {...getChoiceProps(entry.type === 'stop')}
        />
      </RowGroup>
    </Section>
  );
}
