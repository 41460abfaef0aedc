import { useTranslation } from 'react-i18next';
import QueryState from '../ui/QueryState';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import AttendeeRow from './AttendeeRow';

const PREVIEW_ROW_COUNT = 4;
const SKELETON_HEIGHTS = [180];

/** The first rows of the attendee list, with a link to all of it. */
export default function AttendeePreview({ drive, attendeesQuery, onOpenAttendees }) {
  const { t } = useTranslation();
  return (
    <Section title={t('drives.attendees.title')}>
      <QueryState query={attendeesQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(attendees) => (
          <RowGroup>
            {attendees.slice(0, PREVIEW_ROW_COUNT).map((attendee) => (
              <AttendeeRow key={attendee.id} drive={drive} attendee={attendee} />
            ))}
            <Row title={t('drives.attendees.seeAll')} onPress={onOpenAttendees} />
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
