import { recordingUpdateSchema } from '@cavalcade/core/schemas/recording';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRenameRecording } from '../../queries/recordings';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import FormTextField from '../ui/FormTextField';
import ModalSheet from '../ui/ModalSheet';

export default function RenameSheet({ recording, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { control, handleSubmit } = useSchemaForm(recordingUpdateSchema, {
    title: recording.title,
  });
  const { mutate, isPending, error } = useRenameRecording(recording.id);

  function handleSuccess({ isQueued }) {
    if (isQueued) showToast(t('sync.queued'));
    onClose();
  }

  const submitForm = handleSubmit((values) => mutate(values, { onSuccess: handleSuccess }));
  const footer = <Button label={t('save')} isLoading={isPending} onPress={submitForm} />;
  return (
    <ModalSheet title={t('recording.rename')} footer={footer} onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label={t('recording.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
    </ModalSheet>
  );
}
