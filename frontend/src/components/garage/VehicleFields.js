import { VEHICLE_KINDS } from '@cavalcade/core/schemas/vehicle';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../ui/FormTextField';
import SegmentPicker from '../ui/SegmentPicker';

export default function VehicleFields({ control, setFocus }) {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control, name: 'kind' });
  const { errors } = useFormState({ control, name: 'year' });
  const kindOptions = VEHICLE_KINDS.map((kind) => ({
    value: kind,
    label: t(`garage.kinds.${kind}`),
  }));

  function getFieldProps(name) {
    const placeholder = t(`garage.examples.${kindField.value}.${name}`);
    return {
      control,
      name,
      label: t(`garage.fields.${name}`),
      placeholder,
      autoCapitalize: 'words',
      autoCorrect: false,
    };
  }

  return (
    <>
      <SegmentPicker
        label={t('garage.fields.kind')}
        options={kindOptions}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        {...getFieldProps('make')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormTextField
        {...getFieldProps('model')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('year')}
      />
      <FormTextField
        {...getFieldProps('year')}
        inputMode="numeric"
        error={errors.year && t('garage.invalidYear')}
      />
    </>
  );
}
