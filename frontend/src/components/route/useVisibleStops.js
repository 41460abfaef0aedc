import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../ui/Row';

const PAGE_SIZE = 25;

/** The first page of `stops`, which can number 500, and the row that reveals the next page. */
export function useVisibleStops(stops) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = stops.length - visibleCount;
  const showMoreRow = hiddenCount > 0 && (
    <Row
      icon="chevron-down"
      title={t('planner.moreStops', { count: hiddenCount })}
      trailing={null}
      onPress={() => setVisibleCount(2 * visibleCount)}
    />
  );
  return { visibleStops: stops.slice(0, visibleCount), showMoreRow };
}
