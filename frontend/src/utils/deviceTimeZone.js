import { getCalendars } from 'expo-localization';

/** The IANA time zone of this device, or undefined if the system does not report one. */
export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone ?? undefined;
}
