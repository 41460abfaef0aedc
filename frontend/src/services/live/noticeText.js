import { formatDistance } from '@cavalcade/core/text/format';
import i18n from '../../i18n/i18n';
import { getStopName } from '../guidance/stopText';
import { formatCarGap } from './carText';

export const REPORT_ICONS = {
  police: 'police-badge-outline',
  hazard: 'alert-outline',
  person: 'walk',
  animal: 'paw',
};

export function formatRefusal(code) {
  return i18n.t([`group.closed.${code}`, 'group.closed.other']);
}

export function formatStoppedTitle(cars) {
  if (cars.length === 1 && !cars[0].anonymous) {
    return i18n.t('group.stopped.named', { name: cars[0].label });
  }
  return i18n.t('group.stopped.title', { count: cars.length });
}

/** Keys that stay the same while the cause of `notice`, which is not a report, lasts. */
export function getNoticeKeys(notice) {
  if (notice.type === 'stopped') return notice.cars.map((car) => `stopped:${car.participantId}`);
  return [notice.type === 'regroup' ? `regroup:${notice.stop.id}` : notice.type];
}

function describeReport({ kind, distanceM }, units) {
  const title = i18n.t('group.reports.ahead', { kind: i18n.t(`group.reports.kinds.${kind}`) });
  return { icon: REPORT_ICONS[kind], title, detail: formatDistance(distanceM, units) };
}

function describeRegroup({ stop, arrivedCount, carCount }) {
  const detailKey = carCount > 0 ? 'group.regroup.arrived' : 'group.regroup.wait';
  return {
    icon: 'flag-outline',
    title: i18n.t('group.regroup.title', { stop: getStopName(stop) }),
    detail: i18n.t(detailKey, { arrivedCount, carCount }),
  };
}

/** `{ icon, title, detail }` of an entry of `selectGroupNotices`. */
export function describeNotice(notice, units) {
  switch (notice.type) {
    case 'report':
      return describeReport(notice.report, units);
    case 'regroup':
      return describeRegroup(notice);
    case 'stopped':
      return {
        icon: 'car-brake-alert',
        title: formatStoppedTitle(notice.cars),
        detail: formatCarGap(notice.cars[0], units),
      };
    case 'split':
      return {
        icon: 'alert-outline',
        title: i18n.t('group.split.title'),
        detail: i18n.t('group.split.detail', { count: notice.behindCount }),
      };
    default:
      return {
        icon: 'flag-checkered',
        title: formatRefusal(notice.code),
        detail: i18n.t('group.closed.detail'),
      };
  }
}
