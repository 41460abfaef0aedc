import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { PERSISTED } from '../database/queryCache';
import { usePagedQuery } from './usePagedQuery';

export const eventKeys = {
  lists: ['events'],
  getList: (query) => [...eventKeys.lists, query],
  reminderList: [PERSISTED, 'events', 'reminders'],
  getDetail: (eventId) => [PERSISTED, 'events', 'detail', eventId],
};

/** The events that match `query`, the parameters of `GET /events`. */
export function useEvents(query, queryOptions) {
  const queryKey = query.hasReminder ? eventKeys.reminderList : eventKeys.getList(query);
  return usePagedQuery({ queryKey, path: '/events', query, ...queryOptions });
}

function findListedEvent(queryClient, eventId) {
  return [eventKeys.lists, eventKeys.reminderList]
    .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((event) => event.id === eventId);
}

/** Until `query` has loaded, `event` is the entry of a list, without description or source. */
export function useEvent(eventId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: eventKeys.getDetail(eventId),
    queryFn: ({ signal }) => api.get(`/events/${eventId}`, { signal }),
  });
  return { query, event: query.data ?? findListedEvent(queryClient, eventId) };
}
