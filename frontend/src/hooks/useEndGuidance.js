import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { createOrganizerEndMenu } from '../services/guidance/choices';

/** Returns the function that asks before ending `session`. An organizer can end it for everyone. */
export function useEndGuidance(session, { hasArrived }) {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const { askConfirmation, showMenu, showError } = useOverlays();
  const endGuidance = () => guidance.end().catch(showError);

  async function confirmEnd() {
    const isConfirmed = await askConfirmation({
      title: t('guidance.end.title'),
      message: t('guidance.end.message', {
        context: session.isRecording ? 'recording' : undefined,
      }),
      confirmLabel: t('guidance.end.confirm'),
      cancelLabel: t('guidance.end.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await endGuidance();
  }

  function showOrganizerMenu() {
    const endForEveryone = () => guidance.endForEveryone().catch(showError);
    showMenu(createOrganizerEndMenu({ endForMe: endGuidance, endForEveryone }));
  }

  if (session.isOrganizer) return showOrganizerMenu;
  return hasArrived ? endGuidance : confirmEnd;
}
