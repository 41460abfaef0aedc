import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { DRIVE_ROLES } from '@cavalcade/core/schemas/drive';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useRequestApproval } from '../queries/approvals';
import { useUpdateAttendee } from '../queries/attendance';
import { selectIsSignedIn } from '../store/session';
import { ROLE_ICONS } from '../utils/driveDisplay';

/** The menu items that this viewer has for `attendee`, which may be none. */
export function useAttendeeMenuItems(drive, attendee) {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const isSignedIn = useSelector(selectIsSignedIn);
  const requestApproval = useRequestApproval();
  const updateAttendee = useUpdateAttendee(drive);
  const applyChange = (change) => updateAttendee.mutate({ attendee, change });

  async function confirmRemoval() {
    const isConfirmed = await askConfirmation({
      title: t('drives.attendees.removeTitle', { name: attendee.label }),
      message: t('drives.attendees.removeMessage'),
      confirmLabel: t('drives.attendees.remove'),
      isDestructive: true,
    });
    if (isConfirmed) applyChange({ isRemoved: true });
  }

  function createRoleItem(role) {
    return {
      label: t(`drives.attendees.${attendee.isSelf ? 'take' : 'offer'}.${role}`),
      subtitle: t(`drives.roleOffer.${role}.duty`),
      icon: ROLE_ICONS[role],
      onPress: () => applyChange({ offeredRole: role }),
    };
  }

  function createOrganizerItems() {
    if (attendee.isRemoved) {
      const readmitAttendee = () => applyChange({ isRemoved: false });
      return [
        {
          label: t('drives.attendees.readmit'),
          icon: 'account-plus-outline',
          onPress: readmitAttendee,
        },
      ];
    }
    const currentRole = attendee.role ?? attendee.offeredRole;
    return [
      ...DRIVE_ROLES.filter((role) => role !== currentRole).map(createRoleItem),
      currentRole && {
        label: t('drives.attendees.clearRole'),
        icon: 'flag-off-outline',
        onPress: () => applyChange({ offeredRole: null }),
      },
      !attendee.isSelf && {
        label: t('drives.attendees.remove'),
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: confirmRemoval,
      },
    ];
  }

  const approvalItem = {
    label: t('drives.attendees.askName'),
    subtitle: t('drives.attendees.askNameHint'),
    icon: 'account-question-outline',
    onPress: () => requestApproval.mutate({ driveId: drive.id, attendeeId: attendee.id }),
  };
  const canRequestApproval =
    isSignedIn && attendee.anonymous && !attendee.isSelf && !attendee.isRemoved;
  const organizerItems = drive.isOrganizer && isDriveActive(drive) ? createOrganizerItems() : [];
  return [canRequestApproval && approvalItem, ...organizerItems].filter(Boolean);
}
