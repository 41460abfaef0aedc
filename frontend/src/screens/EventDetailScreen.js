import { useTranslation } from 'react-i18next';
import EventAbout from '../components/events/EventAbout';
import EventHeader from '../components/events/EventHeader';
import EventStats from '../components/events/EventStats';
import EventVenue from '../components/events/EventVenue';
import PlanDriveButton from '../components/events/PlanDriveButton';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import SyncNotice from '../components/layout/SyncNotice';
import ReminderRow from '../components/reminders/ReminderRow';
import Notice from '../components/ui/Notice';
import Placeholder from '../components/ui/Placeholder';
import QueryState from '../components/ui/QueryState';
import { useEvent } from '../queries/events';
import { useReminders } from '../queries/reminders';

const ABOUT_SKELETON_HEIGHTS = [96];

function EventDetail({ event, query }) {
  const { t } = useTranslation();
  const remindersQuery = useReminders();
  const { id, title, address, startsAt, timeZone, isAllDay, isCancelled } = event;
  const hasEnded = !isCancelled && Date.parse(event.expiresAt) <= Date.now();
  const isActive = !isCancelled && !hasEnded;
  return (
    <Screen
      coverHeader={<EventHeader event={event} />}
      footer={isActive && <PlanDriveButton event={event} />}
      onRefresh={() => Promise.all([query.refetch(), remindersQuery.refetch()])}
    >
      <SyncNotice />
      {isCancelled && (
        <Notice
          tone="negative"
          icon="calendar-remove-outline"
          title={t('events.detail.cancelledTitle')}
          message={t('events.detail.cancelledMessage')}
        />
      )}
      {hasEnded && (
        <Notice tone="neutral" icon="flag-checkered" title={t('events.detail.endedTitle')} />
      )}
      <EventStats event={event} />
      {isActive && (
        <ReminderRow
          target={{ eventId: id, title, place: address, startsAt, timeZone, isAllDay }}
        />
      )}
      <EventVenue event={event} />
      <QueryState query={query} skeletonHeights={ABOUT_SKELETON_HEIGHTS}>
        {(wholeEvent) => <EventAbout event={wholeEvent} />}
      </QueryState>
    </Screen>
  );
}

export default function EventDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { event, query } = useEvent(params.eventId);
  const isUnlisted = query.error?.status === 404;
  if (event && !isUnlisted) return <EventDetail event={event} query={query} />;

  const browseEvents = () => navigation.popTo('Home', { screen: 'Events' });
  return (
    <Screen header={<AppHeader title={t('events.event')} />}>
      {isUnlisted ? (
        <Placeholder
          icon="calendar-remove-outline"
          title={t('events.detail.unavailableTitle')}
          action={{ label: t('events.empty.browse'), onPress: browseEvents }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
