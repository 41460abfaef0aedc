import { parseDescription } from '@cavalcade/core/description/parseDescription';
import { descriptionRequestSchema } from '@cavalcade/core/schemas/description';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DescribedDrive from '../components/describe/DescribedDrive';
import DescriptionForm from '../components/describe/DescriptionForm';
import PlanningProgress from '../components/describe/PlanningProgress';
import AccountGate from '../components/layout/AccountGate';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useOpenPlanner } from '../hooks/useOpenPlanner';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useDescribeDrive } from '../queries/descriptions';

function isQuotaError(error) {
  return error?.code === 'aiPlanQuotaExceeded';
}

export default function DescribeDriveScreen({ navigation }) {
  const { t } = useTranslation();
  const { location, requestLocation } = useCurrentLocation();
  const openPlanner = useOpenPlanner();
  const plan = useDescribeDrive();
  const { control, formState, handleSubmit, setValue } = useSchemaForm(descriptionRequestSchema, {
    text: '',
  });
  const text = useWatch({ control, name: 'text' });
  const allowLeaving = useDiscardGuard(text.trim() !== '');

  function requestPlan(body) {
    plan.mutate(body, {
      onError(error) {
        if (isQuotaError(error)) navigation.navigate('Paywall', { feature: 'aiPlans' });
      },
    });
  }

  async function submitDescription(values) {
    const needsLocation = !location && !parseDescription(values.text).start;
    requestPlan({ ...values, origin: needsLocation ? await requestLocation() : location });
  }

  function openInPlanner() {
    allowLeaving();
    openPlanner({ draft: plan.data }, { isReplacing: true });
  }

  function renderStep() {
    if (plan.data) {
      return <DescribedDrive draft={plan.data} onEdit={plan.reset} onOpen={openInPlanner} />;
    }
    if (plan.isPending) {
      return (
        <PlanningProgress
          key={plan.submittedAt}
          text={plan.variables.text}
          onCancel={plan.cancel}
          onRetry={() => requestPlan(plan.variables)}
        />
      );
    }
    const isTextUnchanged =
      plan.variables?.text === descriptionRequestSchema.safeParse({ text }).data?.text;
    return (
      <DescriptionForm
        control={control}
        text={text}
        error={isTextUnchanged && !isQuotaError(plan.error) && plan.error}
        isLocating={formState.isSubmitting}
        onChangeText={(newText) => setValue('text', newText, { shouldValidate: true })}
        onSubmit={handleSubmit(submitDescription)}
      />
    );
  }

  return (
    <AccountGate title={t('describe.title')} message={t('describe.signedOut')}>
      {renderStep()}
    </AccountGate>
  );
}
