import { routeInputSchema } from '@cavalcade/core/schemas/route';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveRoute } from '../../queries/routes';
import { selectPlanner } from '../../store/planner';
import { suggestTitle } from '../../utils/planTitle';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import FormTextField from '../ui/FormTextField';
import ModalSheet from '../ui/ModalSheet';
import Notice from '../ui/Notice';

const formSchema = routeInputSchema.pick({ title: true });

/** `onSaved` receives `{ routeId, title, isNew, isQueued }`. */
export default function SaveRouteSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const { plan, savedRoute } = useSelector(selectPlanner);
  const { control, handleSubmit } = useSchemaForm(formSchema, { title: suggestTitle(plan) });
  const saving = useSaveRoute();
  const isConflict = ['staleVersion', 'notFound'].includes(saving.error?.code);
  const editedRoute = isConflict ? null : savedRoute;
  const driveTitles = editedRoute?.activeDrives.map((drive) => drive.title) ?? [];

  function saveAs(target) {
    if (saving.isPending) return;
    handleSubmit(({ title }) => {
      const routeId = target?.id ?? randomUUID();
      saving.mutate(
        { ...plan, title, id: routeId, version: target?.version },
        { onSuccess: ({ isQueued }) => onSaved({ routeId, title, isNew: !target, isQueued }) },
      );
    })();
  }

  return (
    <ModalSheet
      title={t('planner.save.title')}
      onClose={() => saving.isPending || onClose()}
      footer={
        <>
          <Button
            label={t(isConflict ? 'planner.save.asNew' : 'save')}
            isLoading={saving.isPending}
            onPress={() => saveAs(editedRoute)}
          />
          {editedRoute && (
            <Button variant="plain" label={t('planner.save.asNew')} onPress={() => saveAs(null)} />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('planner.save.name')}
        autoCapitalize="words"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => saveAs(editedRoute)}
      />
      {driveTitles.length > 0 && (
        <Notice
          icon="account-group-outline"
          message={t('planner.save.drives', {
            count: driveTitles.length,
            titles: driveTitles.join(', '),
          })}
        />
      )}
      <ErrorNotice error={saving.error} />
    </ModalSheet>
  );
}
