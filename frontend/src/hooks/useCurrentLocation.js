import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';

const LOCATION_MAX_AGE_MS = 60_000;

/**
 * `location` is the user's `{ lat, lon }` if permission was already given, and otherwise null.
 * `requestLocation()` asks for permission and resolves to the point, or says why it is null.
 */
export function useCurrentLocation() {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useOverlays();
  const query = useQuery({
    queryKey: ['currentLocation'],
    queryFn: async () => {
      const fix = await services.location.getCurrentLocation();
      return fix && { lat: fix.lat, lon: fix.lon };
    },
    staleTime: LOCATION_MAX_AGE_MS,
  });

  async function requestLocation() {
    if ((await services.location.requestPermission()) === 'denied') {
      const action = { label: t('openSettings'), onPress: () => Linking.openSettings() };
      showToast(t('locationDenied'), Platform.OS === 'web' ? undefined : action);
      return null;
    }
    const { data: location } = await query.refetch();
    if (!location) showToast(t('locationUnknown'));
    return location;
  }

  return { location: query.data ?? null, isLocating: query.isFetching, requestLocation };
}
