import { useTranslation } from 'react-i18next';
import { useRoadRegions } from '../../queries/roads';
import { joinDetails } from '../../utils/joinDetails';
import Icon from '../ui/Icon';
import ModalSheet from '../ui/ModalSheet';
import QueryState from '../ui/QueryState';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** `onSelect` receives the name of a region, or null for all of them. */
export default function RegionSheet({ selectedRegion, onSelect, onClose }) {
  const { t } = useTranslation();
  const query = useRoadRegions();

  function renderRow({ name, computedCount, curatedCount }) {
    const isSelected = name === selectedRegion;
    return (
      <Row
        key={name}
        title={name ?? t('discover.filters.anyRegion')}
        subtitle={joinDetails([
          computedCount && t('discover.filters.computedCount', { count: computedCount }),
          curatedCount && t('discover.filters.curatedCount', { count: curatedCount }),
        ])}
        aria-selected={isSelected}
        trailing={isSelected ? <Icon name="check" color="positive" /> : null}
        onPress={() => onSelect(name)}
      />
    );
  }

  return (
    <ModalSheet title={t('discover.filters.region')} onClose={onClose}>
      <QueryState query={query} skeletonHeights={[180]}>
        {(regions) => <RowGroup>{[{ name: null }, ...regions].map(renderRow)}</RowGroup>}
      </QueryState>
    </ModalSheet>
  );
}
