import {
  getDefaultMeetingPlace,
  getMeetingOffsetM,
  getMeetingPoint,
  MAX_MEETING_OFFSET_M,
} from '@cavalcade/core/drive/meetingPlace';
import { formatDistance } from '@cavalcade/core/text/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import MeetingMap from '../drive/MeetingMap';
import PlaceSheet from '../planner/PlaceSheet';
import Button from '../ui/Button';
import FormTextField from '../ui/FormTextField';
import Notice from '../ui/Notice';
import Section from '../ui/Section';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export default function MeetingPlaceFields({ form, route, meetingPoint }) {
  const { t } = useTranslation();
  const units = useUnits();
  const [isSearching, setIsSearching] = useState(false);
  const defaultPlace = getDefaultMeetingPlace(route);
  const routeStart = { name: defaultPlace.meetPlace, ...getMeetingPoint(defaultPlace) };
  const offsetM = getMeetingOffsetM(route, meetingPoint);

  function choosePlace({ name, lat, lon }) {
    form.setValue('meetPlace', name, USER_CHANGE);
    form.setValue('meetLat', lat, USER_CHANGE);
    form.setValue('meetLon', lon, USER_CHANGE);
    setIsSearching(false);
  }

  return (
    <Section title={t('drives.meetingPlace')}>
      <MeetingMap point={meetingPoint} route={route.geometry && route} />
      {offsetM > MAX_MEETING_OFFSET_M && (
        <Notice
          title={t('drives.form.farTitle', { distance: formatDistance(offsetM, units) })}
          message={t('drives.form.farMessage')}
          action={{ label: t('drives.form.useStart'), onPress: () => choosePlace(routeStart) }}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="magnify"
        label={t('drives.form.movePlace')}
        onPress={() => setIsSearching(true)}
      />
      <FormTextField
        control={form.control}
        name="meetPlace"
        label={t('drives.form.placeName')}
        hint={t('drives.form.placeHint')}
      />
      {isSearching && (
        <PlaceSheet
          title={t('drives.meetingPlace')}
          near={routeStart}
          suggestion={{
            icon: 'flag-outline',
            title: t('drives.form.routeStart'),
            subtitle: routeStart.name,
            onPress: () => choosePlace(routeStart),
          }}
          onChoose={choosePlace}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Section>
  );
}
