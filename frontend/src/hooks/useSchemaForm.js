import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getValidationText } from '../i18n/errorText';

/** A form that validates with a core `schema` and words its errors for the user. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: getValidationText }) });
}
