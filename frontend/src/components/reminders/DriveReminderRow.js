import ReminderRow from './ReminderRow';

export default function DriveReminderRow({ drive }) {
  const { id, title, meetPlace, startsAt, timeZone, attendance } = drive;
  if (attendance.rsvp === 'no') return null;
  return <ReminderRow target={{ driveId: id, title, place: meetPlace, startsAt, timeZone }} />;
}
