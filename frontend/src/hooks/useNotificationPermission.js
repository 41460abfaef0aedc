import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

const PERMISSION_KEY = ['notificationPermission'];

/**
 * `permission` is 'granted', 'denied', 'undetermined' or, on the web, 'unsupported'. It is read again
 * when the app returns from Settings. `requestPermission()` asks and resolves to the new value.
 */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifier.getPermission,
    gcTime: Infinity,
  });

  async function requestPermission() {
    return queryClient.setQueryData(PERMISSION_KEY, await notifier.registerDevice());
  }

  return { permission, requestPermission };
}
