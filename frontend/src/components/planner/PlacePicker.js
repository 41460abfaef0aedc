import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../queries/places';
import Card from '../ui/Card';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';
import PlaceResults from './PlaceResults';

/** A search for places around `near`. `suggestion` holds the props of the row shown before it. */
export default function PlacePicker({ near, suggestion, onChoose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePlaceSearch(searchText, near);
  return (
    <>
      <SearchField
        autoFocus
        label={t('drives.form.searchPlaces')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Card isPadded={false}>
        {query.isEnabled ? (
          <PlaceResults query={query} onSelect={onChoose} />
        ) : (
          <Row {...suggestion} />
        )}
      </Card>
    </>
  );
}
