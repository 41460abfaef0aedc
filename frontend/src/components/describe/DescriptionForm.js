import { hasAnyConstraint } from '@cavalcade/core/description/constraints';
import { parseDescription } from '@cavalcade/core/description/parseDescription';
import { MAX_DESCRIPTION_LENGTH } from '@cavalcade/core/schemas/description';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import Section from '../ui/Section';
import ConstraintList from './ConstraintList';
import DescriptionError from './DescriptionError';
import DescriptionField from './DescriptionField';
import ExampleList from './ExampleList';
import QuotaLine from './QuotaLine';

export default function DescriptionForm({
  control,
  text,
  error,
  isLocating,
  onChangeText,
  onSubmit,
}) {
  const { t } = useTranslation();
  // The phone runs the server's parser, so a misreading shows before it costs a free plan.
  const settledText = useDebouncedValue(text.slice(0, MAX_DESCRIPTION_LENGTH));
  const constraints = useMemo(() => parseDescription(settledText), [settledText]);
  return (
    <Screen
      header={<AppHeader title={t('describe.title')} />}
      footer={
        <>
          <QuotaLine />
          <Button
            icon="creation"
            label={t('describe.submit')}
            isLoading={isLocating}
            onPress={onSubmit}
          />
        </>
      }
    >
      {error && (
        <DescriptionError
          error={error}
          onRetry={onSubmit}
          onReplaceName={(name, suggestion) => onChangeText(text.split(name).join(suggestion))}
        />
      )}
      <DescriptionField control={control} length={text.length} />
      {hasAnyConstraint(constraints) && (
        <Section title={t('describe.preview')}>
          <ConstraintList constraints={constraints} />
        </Section>
      )}
      {text.trim() === '' && <ExampleList onSelect={onChangeText} />}
    </Screen>
  );
}
