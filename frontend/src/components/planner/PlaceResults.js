import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../i18n/errorText';
import { PLACE_ICONS } from '../map/placeIcons';
import Row from '../ui/Row';

/** The rows of a place search `query`, in each of its states. */
export default function PlaceResults({ query, onSelect }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Row
        icon="refresh"
        title={t('retry')}
        subtitle={getErrorText(query.error)}
        trailing={null}
        onPress={() => query.refetch()}
      />
    );
  }
  if (!query.data) return <Row icon="magnify" title={t('planner.search.searching')} />;
  if (query.data.length === 0) {
    return (
      <Row
        icon="map-search-outline"
        title={t('planner.search.emptyTitle')}
        subtitle={t('planner.search.emptyMessage')}
      />
    );
  }
  return query.data.map((place, index) => (
    <Row
      key={index}
      icon={PLACE_ICONS[place.kind]}
      title={place.name}
      subtitle={place.detail}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  ));
}
