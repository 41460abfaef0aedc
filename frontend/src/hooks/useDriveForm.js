import { getDefaultMeetingPlace, getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import {
  fromLocalDateTime,
  getNextWeeklyOccurrence,
  getTimeZone,
  toLocalDateTime,
} from '@cavalcade/core/drive/schedule';
import { driveFormSchema } from '@cavalcade/core/schemas/drive';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { millisecondsInHour } from 'date-fns/constants';
import { nextSaturday } from 'date-fns/nextSaturday';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getValidationText } from '../i18n/errorText';

const DEFAULT_START_TIME = '09:00';
// A group that is already gathered may create its drive shortly after the meeting time.
const PAST_START_TOLERANCE_MS = millisecondsInHour;

function getDefaultValues({ route, sourceDrive, isEditing }) {
  if (!sourceDrive) {
    const localStart = `${getLocalDate(nextSaturday(Date.now()))}T${DEFAULT_START_TIME}`;
    return { title: route.title, ...getDefaultMeetingPlace(route), notes: '', localStart };
  }
  const { title, meetPlace, meetLat, meetLon, notes, startsAt, timeZone } = sourceDrive;
  const sourceStart = toLocalDateTime(startsAt, timeZone);
  const localNow = toLocalDateTime(Date.now(), timeZone);
  const localStart = isEditing ? sourceStart : getNextWeeklyOccurrence(sourceStart, localNow);
  return { title, meetPlace, meetLat, meetLon, notes, localStart };
}

/**
 * The form of a drive on `route`: a new one, or an edit or a copy of `sourceDrive`.
 * `submitForm` validates it and calls `onSubmit` with the fields that the API takes.
 */
export function useDriveForm({ route, sourceDrive, isEditing, onSubmit }) {
  const { t } = useTranslation();
  const defaultValues = getDefaultValues({ route, sourceDrive, isEditing });
  const form = useForm({
    // The defaults follow the chosen route, except in fields that the organizer has changed.
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(driveFormSchema, { error: getValidationText }),
  });

  const submitForm = form.handleSubmit(({ localStart, ...fields }) => {
    const timeZone = getTimeZone(getMeetingPoint(fields));
    const startsAt = fromLocalDateTime(localStart, timeZone);
    const isStartKept = isEditing && localStart === defaultValues.localStart;
    if (!isStartKept && startsAt.getTime() < Date.now() - PAST_START_TOLERANCE_MS) {
      form.setError('localStart', { message: t('drives.form.pastStart') });
      return;
    }
    onSubmit({ ...fields, routeId: route.id, startsAt: startsAt.toISOString() });
  });

  return { form, submitForm, hasChanges: Object.keys(form.formState.dirtyFields).length > 0 };
}
