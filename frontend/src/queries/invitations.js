import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { isTransientError } from '../services/apiClient';
import { driveKeys, findCachedDrive, getDriveWriteScope } from '../services/driveCache';
import { routeKeys } from '../services/routeCache';
import { selectAccountId, selectGuestDrives } from '../store/session';

const STORED_FALLBACK_TIMEOUT_MS = 5000;

function useInvitationKey(shareToken) {
  return ['invitations', useSelector(selectAccountId), shareToken];
}

/** The `{ drive, route }` of `shareToken` if this device has joined that drive, or null. */
function findStoredInvitation(queryClient, shareToken) {
  const drive = findCachedDrive(queryClient, (cached) => cached.shareToken === shareToken);
  const route = drive && queryClient.getQueryData(routeKeys.getDetail(drive.routeId));
  return route ? { drive, route } : null;
}

/** The `{ drive, route }` behind a share link. `drive.attendance` is set for an attendee. */
export function useInvitation(shareToken) {
  const { api, queryClient } = useServices();
  const guestDrive = useSelector(selectGuestDrives).find(
    (drive) => drive.shareToken === shareToken,
  );

  async function fetchInvitation({ signal }) {
    const path = `/share/${encodeURIComponent(shareToken)}`;
    // People open the link again at the meeting place, where there may be no signal.
    const storedInvitation = findStoredInvitation(queryClient, shareToken);
    const timeoutMs = storedInvitation ? STORED_FALLBACK_TIMEOUT_MS : undefined;
    try {
      return await api.get(path, { driveId: guestDrive?.driveId, signal, timeoutMs });
    } catch (error) {
      if (storedInvitation && isTransientError(error)) return storedInvitation;
      throw error;
    }
  }

  return useQuery({ queryKey: useInvitationKey(shareToken), queryFn: fetchInvitation, gcTime: 0 });
}

/** Joins the drive of `invitation`, as a guest when signed out, and stores it on the device. */
export function useJoinDrive({ drive, route }) {
  const { session, writeQueue, queryClient } = useServices();
  const { id: driveId, shareToken } = drive;
  const invitationKey = useInvitationKey(shareToken);

  async function sendNow(write) {
    const { reply } = await writeQueue.sendWrite({ method: 'POST', isQueueable: false, ...write });
    return reply;
  }

  async function joinDrive(body) {
    if (!session.getToken(driveId)) {
      const { token } = await sendNow({ path: '/auth/guest', body: { shareToken } });
      await session.addGuestDrive({ driveId, shareToken, token });
    }
    const path = `/share/${shareToken}/join`;
    const attendance = await sendNow({ path, body, ...getDriveWriteScope(driveId) });
    const joinedDrive = { ...drive, attendance };
    queryClient.setQueryData(routeKeys.getDetail(route.id), route);
    queryClient.setQueryData(driveKeys.getDetail(driveId), joinedDrive);
    queryClient.setQueryData(invitationKey, { drive: joinedDrive, route });
  }

  return useMutation({ mutationFn: joinDrive });
}
