import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../queries/places';
import PlaceResults from '../planner/PlaceResults';
import Card from '../ui/Card';
import ModalSheet from '../ui/ModalSheet';
import SearchField from '../ui/SearchField';

/** Asks where the drive to the point `venue` starts, when the user's location is unavailable. */
export default function StartPlaceSheet({ venue, onChoose, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePlaceSearch(searchText, venue);
  return (
    <ModalSheet title={t('events.detail.startTitle')} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('events.detail.startSearch')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {query.isEnabled && (
        <Card isPadded={false}>
          <PlaceResults query={query} onSelect={onChoose} />
        </Card>
      )}
    </ModalSheet>
  );
}
