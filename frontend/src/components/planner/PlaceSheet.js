import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../queries/places';
import Card from '../ui/Card';
import ModalSheet from '../ui/ModalSheet';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';
import PlaceResults from './PlaceResults';

/** A search for places around `near`. `suggestion` holds the props of an optional initial row. */
export default function PlaceSheet({ title, near, suggestion, onChoose, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePlaceSearch(searchText, near);
  return (
    <ModalSheet title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('planner.search.place')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {query.isEnabled && (
        <Card isPadded={false}>
          <PlaceResults query={query} onSelect={onChoose} />
        </Card>
      )}
      {!query.isEnabled && suggestion && (
        <Card isPadded={false}>
          <Row {...suggestion} />
        </Card>
      )}
    </ModalSheet>
  );
}
