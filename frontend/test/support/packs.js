import { waitFor } from '@testing-library/react-native';
import { getPackStatus, selectPack } from '../../src/store/packs';

export function getPack(services, route) {
  return selectPack(services.store.getState(), route.id);
}

export function waitForPackStatus(services, route, status) {
  return waitFor(() => expect(getPackStatus(getPack(services, route))).toBe(status));
}

export function downloadPack(services, route) {
  services.packs.queueDownload(route);
  return waitForPackStatus(services, route, 'ready');
}

/** Saves the next version of `route`, in which the second stop is called Bakery. */
export function renameStop(owner, route) {
  const stops = route.stops.map((stop, index) =>
    index === 1 ? { ...stop, name: 'Bakery' } : stop,
  );
  return owner.client.put(`/routes/${route.id}`, { ...route, stops });
}
