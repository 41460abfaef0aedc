import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export default function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
