import { getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import QueryState from '../ui/QueryState';
import Section from '../ui/Section';
import Text from '../ui/Text';
import MeetingMap from './MeetingMap';
import Timetable from './Timetable';

const SKELETON_HEIGHTS = [180];

/** The organizer's notes, the meeting place on a map, and the timetable. */
export default function DriveItinerary({ drive, routeQuery }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(drive.notes) && (
        <Section title={t('drives.detail.notes')}>
          <Card>
            <Text selectable>{drive.notes}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('drives.meetingPlace')}>
        <MeetingMap point={getMeetingPoint(drive)} route={routeQuery.data} />
      </Section>
      <Section title={t('drives.timetable.title')} footnote={t('drives.timetable.footnote')}>
        <QueryState query={routeQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(route) => <Timetable drive={drive} route={route} />}
        </QueryState>
      </Section>
    </>
  );
}
