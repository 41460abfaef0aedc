import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../queries/places';
import PlaceResults from '../planner/PlaceResults';
import Card from '../ui/Card';
import ModalSheet from '../ui/ModalSheet';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';

/** Searches for a place around `routeStart`, which is also offered. Both are `{ name, lat, lon }`. */
export default function PlaceSheet({ routeStart, onChoose, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePlaceSearch(searchText, routeStart);

  return (
    <ModalSheet title={t('drives.meetingPlace')} onClose={onClose}>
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
          <Row
            icon="flag-outline"
            title={t('drives.form.routeStart')}
            subtitle={routeStart.name}
            onPress={() => onChoose(routeStart)}
          />
        )}
      </Card>
    </ModalSheet>
  );
}
