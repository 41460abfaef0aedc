import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import Placeholder from '../ui/Placeholder';

function getPlaceholderProps(search, units, t) {
  const clearAction = { label: t('events.empty.clearFilters'), onPress: search.clearFilters };
  if (search.needsLocation) {
    return {
      icon: 'crosshairs-gps',
      title: t('events.empty.locationTitle'),
      message: t('events.empty.locationMessage'),
      action: {
        label: t('events.empty.locate'),
        isLoading: search.isLocating,
        onPress: search.requestLocation,
      },
    };
  }
  if (search.view === 'reminders') {
    return {
      icon: 'bell-outline',
      title: t('events.empty.remindersTitle'),
      message: t('events.empty.remindersMessage'),
      action: { label: t('events.empty.browse'), onPress: () => search.changeView('date') },
    };
  }
  if (search.radiusM) {
    return {
      icon: 'map-marker-radius-outline',
      title: t('events.empty.nearbyTitle', { distance: formatDistance(search.radiusM, units) }),
      message: t('events.empty.nearbyMessage'),
      action: {
        label: t('events.empty.widen'),
        onPress: () => search.changeFilters({ range: 'any' }),
      },
      secondaryAction: search.isFiltered && clearAction,
    };
  }
  if (search.isFiltered) {
    return {
      icon: 'calendar-search',
      title: t('events.empty.filteredTitle'),
      message: t('events.empty.filteredMessage'),
      action: clearAction,
    };
  }
  return {
    icon: 'calendar-blank-outline',
    title: t('events.empty.title'),
    message: t('events.empty.message'),
    action: { label: t('events.empty.refresh'), onPress: () => search.query.refetch() },
  };
}

/** Says why `search`, the result of `useEventSearch`, lists nothing and what to try next. */
export default function EmptyEventList({ search }) {
  const { t } = useTranslation();
  return <Placeholder {...getPlaceholderProps(search, useUnits(), t)} />;
}
