import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { findCachedDrive } from '../services/driveCache';
import { routeKeys } from '../services/routeCache';

/**
 * Returns `openPackRoute(routeId)`, which opens the coming drive on that route or else the route.
 * Another owner's route has no screen of its own, so it opens ready to start.
 */
export function useOpenPackRoute() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return function openPackRoute(routeId) {
    const route = queryClient.getQueryData(routeKeys.getDetail(routeId));
    const drive = findCachedDrive(
      queryClient,
      (cached) => cached.routeId === routeId && isDriveActive(cached),
    );
    const isOthersRoute = Boolean(route) && !route.ownerId && !route.isPending;
    if (drive) navigation.navigate('DriveDetail', { driveId: drive.id });
    else navigation.navigate(isOthersRoute ? 'StartDrive' : 'RouteDetail', { routeId });
  };
}
