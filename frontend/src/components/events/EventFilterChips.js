import { EVENT_KINDS } from '@cavalcade/core/schemas/event';
import { useTranslation } from 'react-i18next';
import { EVENT_ICONS } from '../../utils/eventDisplay';
import { PERIODS } from '../../utils/eventFilters';
import FilterChip from '../ui/FilterChip';

const KINDS = ['any', ...EVENT_KINDS];
const KIND_ICONS = { any: 'calendar-star', ...EVENT_ICONS };

/** The kind and date filters, which the list and the map share. */
export default function EventFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <FilterChip
        title={t('events.filters.kind')}
        value={filters.kind}
        values={KINDS}
        icons={KIND_ICONS}
        getLabel={(kind) => t(`events.filters.kinds.${kind}`)}
        onChange={(kind) => onChange({ kind })}
      />
      <FilterChip
        title={t('events.filters.period')}
        value={filters.period}
        values={PERIODS}
        getLabel={(period) => t(`events.filters.periods.${period}`)}
        onChange={(period) => onChange({ period })}
      />
    </>
  );
}
