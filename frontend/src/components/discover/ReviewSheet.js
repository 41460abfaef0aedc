import { reviewInputSchema } from '@cavalcade/core/schemas/road';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { createDiscardQuestion } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDeleteReview, useSaveReview } from '../../queries/reviews';
import { sizes } from '../../theme/tokens';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import ErrorNotice from '../ui/ErrorNotice';
import FormTextField from '../ui/FormTextField';
import IconButton from '../ui/IconButton';
import ModalSheet from '../ui/ModalSheet';
import StarPicker from './StarPicker';

/** Edits the user's `review` of `road`, or without one writes a new review of `initialStars`. */
export default function ReviewSheet({ road, review, initialStars = review.stars, onClose }) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useOverlays();
  const initialText = review?.text ?? '';
  const form = useSchemaForm(reviewInputSchema, { stars: initialStars, text: initialText });
  const { field: starsField } = useController({ control: form.control, name: 'stars' });
  const saving = useSaveReview(road);
  const deletion = useDeleteReview(road);
  const [isConfirming, setIsConfirming] = useState(false);

  // The screen's dialog lies under this modal, so the sheet is hidden while the dialog is open.
  async function confirmLoss(question) {
    setIsConfirming(true);
    const isConfirmed = await askConfirmation(question);
    if (!isConfirmed) setIsConfirming(false);
    return isConfirmed;
  }

  async function requestClose() {
    const isUnchanged = form.getValues('text') === initialText;
    if (isUnchanged || (await confirmLoss(createDiscardQuestion()))) onClose();
  }

  async function requestDeletion() {
    const question = {
      title: t('discover.review.deleteTitle'),
      message: t('discover.review.deleteMessage', { name: road.name }),
      confirmLabel: t('delete'),
      isDestructive: true,
    };
    if (!(await confirmLoss(question))) return;
    deletion.mutate(undefined, { onSuccess: onClose, onError: () => setIsConfirming(false) });
  }

  function handleSaved({ isQueued }) {
    showToast(t(isQueued ? 'sync.queued' : 'discover.review.saved'));
    onClose();
  }

  if (isConfirming) return null;
  const submitForm = form.handleSubmit((values) =>
    saving.mutate(values, { onSuccess: handleSaved }),
  );
  const deleteButton = review && (
    <IconButton
      icon="trash-can-outline"
      variant="square"
      size={sizes.button}
      label={t('discover.review.delete')}
      onPress={requestDeletion}
    />
  );
  const footer = (
    <ButtonRow trailing={deleteButton}>
      <Button label={t('discover.review.save')} isLoading={saving.isPending} onPress={submitForm} />
    </ButtonRow>
  );
  return (
    <ModalSheet title={road.name} footer={footer} onClose={requestClose}>
      <StarPicker roadName={road.name} value={starsField.value} onChange={starsField.onChange} />
      <FormTextField
        control={form.control}
        name="text"
        multiline
        label={t('discover.review.text')}
        placeholder={t('discover.review.placeholder')}
        hint={t('discover.review.hint')}
      />
      <ErrorNotice error={saving.error ?? deletion.error} />
    </ModalSheet>
  );
}
