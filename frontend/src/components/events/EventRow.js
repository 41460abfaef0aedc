import { useNavigation } from '@react-navigation/native';
import { EVENT_ICONS, formatEventStart, formatLocality } from '../../utils/eventDisplay';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

/** The compact form of an event, for the sheet over the map. */
export default function EventRow({ event }) {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <Row
        leading={<IconTile icon={EVENT_ICONS[event.kind]} />}
        title={event.title}
        subtitle={`${formatEventStart(event)}\n${formatLocality(event)}`.trim()}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
    </Card>
  );
}
