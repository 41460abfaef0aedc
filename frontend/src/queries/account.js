import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { ME_KEY } from '../services/currentUser';
import { getDeviceTimeZone } from '../utils/deviceTimeZone';
import { useWrite } from './useWrite';

async function submitSignIn({ api, session }, path, credential) {
  const body = {
    ...credential,
    guestTokens: session.getGuestTokens(),
    timeZone: getDeviceTimeZone(),
  };
  await session.signIn(await api.post(path, body));
}

export function useRequestEmailCode() {
  const { api } = useServices();
  return useMutation({ mutationFn: (email) => api.post('/auth/email/request', { email }) });
}

/** Takes `{ email, code }`. */
export function useEmailSignIn() {
  const services = useServices();
  return useMutation({
    mutationFn: (credential) => submitSignIn(services, '/auth/email/verify', credential),
  });
}

/** Takes `{ provider }` to ask that provider, or `{ credential }` if it has already answered. */
export function usePlatformSignIn() {
  const services = useServices();
  return useMutation({
    async mutationFn(request) {
      const credential =
        request.credential ?? (await services.platformSignIn.requestCredential(request.provider));
      if (credential) await submitSignIn(services, '/auth/platform', credential);
    },
  });
}

export function useUpdateProfile() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useWrite(
    (profile) => ({
      method: 'PATCH',
      path: '/me',
      body: profile,
      label: t('account.profile.write'),
      invalidates: [ME_KEY],
    }),
    {
      onSuccess: (_result, profile) =>
        queryClient.setQueryData(ME_KEY, (user) => user && { ...user, ...profile }),
    },
  );
}

export function useUpdateTimeZone() {
  return useWrite((timeZone) => ({
    method: 'PATCH',
    path: '/me',
    body: { timeZone },
    invalidates: [ME_KEY],
    isQueueable: false,
  }));
}

export function useSignOut() {
  const { session } = useServices();
  return useMutation({ mutationFn: session.signOut });
}

export function useDeleteAccount({ onDeleted }) {
  const { session } = useServices();
  return useWrite(() => ({ method: 'DELETE', path: '/me', isQueueable: false }), {
    async onSuccess() {
      await session.signOut();
      onDeleted();
    },
  });
}
