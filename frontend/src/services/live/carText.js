import { formatVehicleName } from '@cavalcade/core/schemas/vehicle';
import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import i18n from '../../i18n/i18n';
import { joinDetails } from '../../utils/joinDetails';
import { getStopName } from '../guidance/stopText';

/** "0.3 mi ahead", or the car's distance along the route if the viewer is not on it. */
export function formatCarGap(car, units, format = formatDistance) {
  if (car.gapM === null) {
    return i18n.t('group.car.along', { distance: format(car.progressM, units) });
  }
  const distance = format(car.gapM, units);
  return i18n.t(car.isAhead ? 'group.car.ahead' : 'group.car.behind', { distance });
}

/** The label beside the marker of `car`, such as "Mara · Lead". */
export function formatMarkerLabel({ label, role }) {
  return joinDetails([label, role && i18n.t(`group.roles.${role}`)]);
}

function formatRole({ role, isOrganizer }) {
  if (!role) return isOrganizer ? i18n.t('group.organizer') : null;
  const roleName = i18n.t(`group.roles.${role}`);
  return isOrganizer ? i18n.t('group.roleAndOrganizer', { role: roleName }) : roleName;
}

function formatCondition(car) {
  if (car.hasLeft) return i18n.t('group.car.left');
  if (car.isFaded) return i18n.t('group.car.lastSeen', { duration: formatDuration(car.ageS) });
  if (car.parkedStop) return i18n.t('group.car.atStop', { stop: getStopName(car.parkedStop) });
  return joinDetails([
    car.isStopped && i18n.t('group.car.stopped'),
    car.isOffRoute && i18n.t('group.car.offRoute'),
  ]);
}

/** The line under the name of `car`: its role and anything unusual, or else its vehicle. */
export function formatCarStatus(car) {
  if (car.isSelf) return i18n.t(car.isSharing ? 'group.sharing.on' : 'group.sharing.off');
  const status = joinDetails([formatRole(car), formatCondition(car)]);
  if (status) return status;
  return car.vehicle ? formatVehicleName(car.vehicle) : i18n.t('group.car.onRoute');
}
