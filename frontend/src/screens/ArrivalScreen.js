import { MIN_STREAK_DISTANCE_M } from '@cavalcade/core/recording/streak';
import { formatDate } from '@cavalcade/core/text/dateTime';
import { formatDistance } from '@cavalcade/core/text/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DrivenRoads from '../components/discover/DrivenRoads';
import StopStatusRow from '../components/guidance/StopStatusRow';
import CoverHeader from '../components/layout/CoverHeader';
import Screen from '../components/layout/Screen';
import TripStats from '../components/recording/TripStats';
import HeaderCover from '../components/route/HeaderCover';
import Badge from '../components/ui/Badge';
import Button from '../components/ui/Button';
import IconTile from '../components/ui/IconTile';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';
import { useUnits } from '../hooks/useUnits';
import { useMe } from '../queries/me';
import { selectFinishedTrip } from '../store/guidance';

function getTitleKey({ session, hasArrived }) {
  if (session.kind === 'recording') return 'guidance.arrival.recorded';
  return hasArrived ? 'guidance.arrival.arrived' : 'guidance.arrival.ended';
}

export default function ArrivalScreen({ navigation }) {
  const { t } = useTranslation();
  const units = useUnits();
  // The store forgets the trip when the next session starts, which the car can do at any time.
  const [trip] = useState(useSelector(selectFinishedTrip));
  const streakDays = useMe().data?.streakDays ?? 0;
  const { session, stops, recordingId } = trip;
  // Without a recording the cover is the planned route, which a trip that ended early did not cover.
  const isCoverDriven = trip.hasArrived || Boolean(recordingId);

  const header = (
    <CoverHeader
      isClose
      badge={<Badge label={formatDate(session.startedAtMs)} />}
      title={t(getTitleKey(trip))}
      subtitle={session.title}
      cover={<HeaderCover geometry={trip.coverGeometry} />}
    />
  );
  return (
    <Screen
      coverHeader={header}
      footer={<Button label={t('done')} onPress={() => navigation.goBack()} />}
    >
      <TripStats {...trip} />
      {recordingId && (
        <RowGroup>
          <Row
            leading={<IconTile icon="map-marker-path" />}
            title={t('guidance.arrival.viewRecording')}
            subtitle={t('guidance.arrival.viewRecordingDetail')}
            onPress={() => navigation.replace('RecordingDetail', { recordingId })}
          />
          {streakDays > 0 && (
            <Row
              leading={<IconTile icon="fire" />}
              title={t('guidance.arrival.streak', { count: streakDays })}
              subtitle={t('guidance.arrival.streakDetail', {
                distance: formatDistance(MIN_STREAK_DISTANCE_M, units),
              })}
            />
          )}
        </RowGroup>
      )}
      {isCoverDriven && <DrivenRoads geometry={trip.coverGeometry} />}
      {stops.length > 0 && (
        <Section title={t('stats.stops')}>
          <RowGroup>
            {stops.map((stop, index) => (
              <StopStatusRow
                key={stop.id}
                stop={stop}
                number={index + 1}
                subtitle={t(`guidance.stopStatus.${stop.status}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
