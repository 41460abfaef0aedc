import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import { getRadiusM, RANGES } from '../../utils/eventFilters';
import Chip from '../ui/Chip';
import FilterChip from '../ui/FilterChip';

/** The distance filter of `search` or, without a location, the offer to use one. */
export default function RangeChip({ search }) {
  const { t } = useTranslation();
  const units = useUnits();
  if (!search.location) {
    return <Chip label={t('events.filters.nearMe')} onPress={search.requestLocation} />;
  }

  function getLabel(range) {
    const radiusM = getRadiusM(range, units);
    return radiusM ? formatDistance(radiusM, units) : t('events.filters.anywhere');
  }

  return (
    <FilterChip
      title={t('events.filters.range')}
      value={search.filters.range}
      values={RANGES}
      getLabel={getLabel}
      onChange={(range) => search.changeFilters({ range })}
    />
  );
}
