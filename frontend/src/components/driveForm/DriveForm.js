import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDriveForm } from '../../hooks/useDriveForm';
import { useCreateDrive, useUpdateDrive } from '../../queries/drives';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import FormTextField from '../ui/FormTextField';
import MeetingPlaceFields from './MeetingPlaceFields';
import RouteField from './RouteField';
import StartFields from './StartFields';

/** Edits `sourceDrive` if `isEditing`, and otherwise creates a drive, as its copy if it is given. */
export default function DriveForm({ title, route, sourceDrive, isEditing, onChooseRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const createDrive = useCreateDrive();
  const updateDrive = useUpdateDrive(sourceDrive);
  const saveDrive = isEditing ? updateDrive : createDrive;
  const onSubmit = (fields) => saveDrive.mutate(fields, { onSuccess: closeForm });
  const { form, submitForm, hasChanges } = useDriveForm({
    route,
    sourceDrive,
    isEditing,
    onSubmit,
  });
  const allowLeaving = useDiscardGuard(
    hasChanges || (isEditing && route.id !== sourceDrive.routeId),
  );
  const [lat, lon] = useWatch({ control: form.control, name: ['meetLat', 'meetLon'] });
  const isRouteLocked = isEditing && sourceDrive.status === 'live';

  function closeForm({ isQueued, reply }) {
    allowLeaving();
    if (isQueued || isEditing) showToast(t(isQueued ? 'sync.queued' : 'drives.form.saved'));
    if (isEditing) navigation.goBack();
    else if (isQueued) navigation.popTo('Home', { screen: 'Drives' });
    else navigation.replace('DriveDetail', { driveId: reply.id });
  }

  return (
    <Screen
      header={<AppHeader title={title} />}
      footer={
        <>
          <ErrorNotice error={saveDrive.error} />
          <Button
            label={t(isEditing ? 'drives.form.save' : 'drives.form.create')}
            isLoading={saveDrive.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <RouteField route={route} isLocked={isRouteLocked} onChoose={onChooseRoute} />
      <FormTextField
        control={form.control}
        name="title"
        label={t('drives.form.name')}
        autoCapitalize="words"
      />
      <StartFields control={form.control} meetingPoint={{ lat, lon }} />
      <MeetingPlaceFields form={form} route={route} meetingPoint={{ lat, lon }} />
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label={t('drives.form.notes')}
        hint={t('drives.form.notesHint')}
        placeholder={t('drives.form.notesPlaceholder')}
      />
    </Screen>
  );
}
