import { getErrorText } from '../../i18n/errorText';
import i18n from '../../i18n/i18n';
import { selectUnits } from '../../store/preferences';
import { selectIsSignedIn } from '../../store/session';
import { formatDriveStart, formatRouteTotals } from '../../utils/driveDisplay';
import { joinDetails } from '../../utils/joinDetails';
import { readTrips } from '../tripCatalog';

// CarPlay shows no more than 12 rows in a moving car.
const MAX_ROW_COUNT = 12;
const MAX_DRIVE_COUNT = 6;

/** The row of `route`, or of `drive` on that route. */
function createTripItem({ actions, state, displayState }, { route, drive }) {
  const selection = { routeId: drive?.routeId ?? route.id, driveId: drive?.id ?? null };
  const id = selection.driveId ?? selection.routeId;
  const isLoading = id === (displayState.selection?.driveId ?? displayState.selection?.routeId);
  const start =
    drive?.status === 'live' ? i18n.t('car.trips.live') : drive && formatDriveStart(drive);
  const detail = joinDetails([start, formatRouteTotals(route, selectUnits(state))]);
  return {
    id,
    icon: drive ? 'car-multiple' : 'map-marker-path',
    label: (drive ?? route).title,
    subtitle: isLoading ? i18n.t('loading') : detail,
    onPress: () => actions.selectTrip(selection),
  };
}

function listResumeItems({ actions, displayState: { savedSession } }) {
  if (savedSession?.kind !== 'navigation') return [];
  const label = i18n.t('guidance.resume.confirm');
  return [{ icon: 'play', label, subtitle: savedSession.title, onPress: actions.resumeTrip }];
}

function createEmptyItem({ actions, state }, error) {
  if (error) {
    const subtitle = getErrorText(error);
    return { icon: 'refresh', label: i18n.t('retry'), subtitle, onPress: actions.openTrips };
  }
  const context = selectIsSignedIn(state) ? undefined : 'guest';
  return {
    icon: 'cellphone-link',
    label: i18n.t('car.trips.emptyTitle'),
    subtitle: i18n.t('car.trips.emptyMessage', { context }),
  };
}

/** The sections of the list of drives and routes. There are none while it first loads. */
export function listTripSections(context) {
  const { drives, routes, isLoading, error } = readTrips(context.services.queryClient);
  const resumeItems = listResumeItems(context);
  const driveItems = drives
    .slice(0, MAX_DRIVE_COUNT)
    .map((drive) => createTripItem(context, { route: drive.route, drive }));
  const routeItems = routes
    .slice(0, MAX_ROW_COUNT - resumeItems.length - driveItems.length)
    .map((route) => createTripItem(context, { route }));
  const sections = [
    { title: i18n.t('car.trips.inProgress'), items: resumeItems },
    { title: i18n.t('car.trips.drives'), items: driveItems },
    { title: i18n.t('car.trips.routes'), items: routeItems },
  ].filter((section) => section.items.length > 0);
  if (sections.length > 0 || isLoading) return sections;
  return [{ items: [createEmptyItem(context, error)] }];
}
