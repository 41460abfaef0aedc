import EmptyEventList from '../components/events/EmptyEventList';
import EventCard from '../components/events/EventCard';
import EventListHeader from '../components/events/EventListHeader';
import ListScreen from '../components/layout/ListScreen';
import { useEventSearch } from '../hooks/useEventSearch';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { findReminder, useReminders } from '../queries/reminders';

const SKELETON_HEIGHTS = [206, 206];

export default function EventsScreen() {
  const search = useEventSearch();
  const { data: reminders } = useReminders();
  const canNotify = useNotificationPermission().permission !== 'denied';
  const emptyQuery = { data: [], refetch: search.requestLocation };

  function renderEvent({ item: event }) {
    const hasReminder = canNotify && Boolean(findReminder(reminders, { eventId: event.id }));
    return <EventCard event={event} location={search.location} hasReminder={hasReminder} />;
  }

  return (
    <ListScreen
      query={search.needsLocation ? emptyQuery : search.query}
      skeletonHeights={SKELETON_HEIGHTS}
      keyboardDismissMode="on-drag"
      renderItem={renderEvent}
      listHeader={<EventListHeader search={search} />}
      empty={<EmptyEventList search={search} />}
    />
  );
}
