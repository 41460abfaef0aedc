import { isEarlyStart } from '@cavalcade/core/drive/lifecycle';
import { formatDateTime } from '@cavalcade/core/text/dateTime';
import i18n from '../../i18n/i18n';
import { describeJoinOffer, getStopName } from './stopText';

// The menus of guidance, which the phone and the car both show. An item is
// `{ icon, label, subtitle, isDestructive, onPress }`.

/** The menu with which an organizer confirms a very early start, or null if none is needed. */
export function createEarlyStartMenu(options, startGuidance) {
  const { drive } = options;
  if (!drive?.isOrganizer || !isEarlyStart(drive, Date.now())) return null;
  const time = formatDateTime(drive.startsAt, drive.timeZone);
  return {
    title: i18n.t('guidance.start.earlyTitle'),
    items: [
      {
        icon: 'steering',
        label: i18n.t('guidance.start.startSolo'),
        subtitle: i18n.t('guidance.start.startSoloDetail'),
        onPress: () => startGuidance({ ...options, drive: null }),
      },
      {
        icon: 'car-multiple',
        label: i18n.t('guidance.start.startLive'),
        subtitle: i18n.t('guidance.start.earlyMessage', { time }),
        onPress: () => startGuidance(options),
      },
    ],
  };
}

export function createOrganizerEndMenu({ endForMe, endForEveryone }) {
  return {
    title: i18n.t('guidance.end.title'),
    items: [
      {
        icon: 'exit-to-app',
        label: i18n.t('guidance.end.forMe'),
        subtitle: i18n.t('guidance.end.forMeDetail'),
        onPress: endForMe,
      },
      {
        icon: 'flag-checkered',
        label: i18n.t('guidance.end.forEveryone'),
        subtitle: i18n.t('guidance.end.forEveryoneDetail'),
        isDestructive: true,
        onPress: endForEveryone,
      },
    ],
  };
}

/** "Skip stop" and "Join from here", as far as `summary` allows them. */
export function listProgressItems(guidance, { canSkipStop, nextStop, joinOffer }, units) {
  return [
    canSkipStop && {
      icon: 'skip-next',
      label: i18n.t('guidance.actions.skipStop'),
      subtitle: getStopName(nextStop),
      onPress: guidance.skipStop,
    },
    joinOffer && {
      icon: 'call-merge',
      label: i18n.t('guidance.actions.joinHere'),
      subtitle: describeJoinOffer(joinOffer, units),
      onPress: guidance.joinHere,
    },
  ].filter(Boolean);
}
