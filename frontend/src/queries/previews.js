import { useTranslation } from 'react-i18next';
import { ME_KEY } from '../services/currentUser';
import { useWrite } from './useWrite';

/** Counts one viewing of a 3D preview against the account. */
export function useConsumePreview(mutationOptions) {
  const { t } = useTranslation();
  return useWrite(
    () => ({
      method: 'POST',
      path: '/previews',
      label: t('preview.title'),
      invalidates: [ME_KEY],
      isQueueable: false,
    }),
    mutationOptions,
  );
}
