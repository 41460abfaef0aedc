import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { PERSISTED } from '../database/queryCache';
import { driveKeys } from '../services/driveCache';
import { selectIsSignedIn } from '../store/session';
import { useWrite } from './useWrite';

const APPROVALS_KEY = [PERSISTED, 'approvals'];
const AFFECTED_KEYS = [APPROVALS_KEY, driveKeys.all];

/** `{ requests, viewers, subjects }`: who asks for the user's name, who sees it, and whose they see. */
export function useApprovals() {
  const { api } = useServices();
  return useQuery({
    queryKey: APPROVALS_KEY,
    queryFn: ({ signal }) => api.get('/approvals', { signal }),
    enabled: useSelector(selectIsSignedIn),
  });
}

function useApprovalWrite(buildWrite, successMessage) {
  const { t } = useTranslation();
  const { showError, showToast } = useOverlays();
  return useWrite(buildWrite, {
    onSuccess({ isQueued }) {
      if (isQueued) showToast(t('sync.queued'));
      else if (successMessage) showToast(successMessage);
    },
    onError: showError,
  });
}

/** Asks to see a driver's name. Takes `{ driveId }` with `attendeeId` or `participantId`. */
export function useRequestApproval() {
  const { t } = useTranslation();
  const label = t('drives.writes.requestApproval');
  return useApprovalWrite(
    (body) => ({ method: 'POST', path: '/approval-requests', body, label }),
    t('drives.privacy.requestSent'),
  );
}

/** `answer` is 'accept' or 'decline'. */
export function useAnswerApprovalRequest() {
  const { t } = useTranslation();
  return useApprovalWrite(({ request, answer }) => ({
    method: 'POST',
    path: `/approval-requests/${request.id}/${answer}`,
    label: t('drives.writes.answerRequest', { name: request.name }),
    invalidates: AFFECTED_KEYS,
  }));
}

export function useRevokeApproval() {
  const { t } = useTranslation();
  return useApprovalWrite((approval) => ({
    method: 'DELETE',
    path: `/approvals/${approval.id}`,
    label: t('drives.writes.revokeApproval', { name: approval.name }),
    invalidates: AFFECTED_KEYS,
  }));
}
