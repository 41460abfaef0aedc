import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { getPackStatus } from '../store/packs';
import { usePackDownload } from './usePackDownload';

export function usePackActions() {
  const { t } = useTranslation();
  const { packs } = useServices();
  const { askConfirmation, showError } = useOverlays();
  const downloadPack = usePackDownload();

  function downloadAgain({ routeId, title }) {
    downloadPack({ id: routeId, title });
  }

  function cancelDownload({ routeId }) {
    packs.cancelDownload(routeId).catch(showError);
  }

  async function deletePack({ routeId, title, file }) {
    const question = {
      title: t('offline.deletion.title'),
      message: t('offline.deletion.message', { title }),
      confirmLabel: t('delete'),
      isDestructive: true,
    };
    if (!file || (await askConfirmation(question))) packs.deletePack(routeId).catch(showError);
  }

  /** The `{ label, onPress }` that the status of `pack` calls for; null when it is ready. */
  function getMainAction(pack) {
    const status = getPackStatus(pack);
    if (status === 'ready') return null;
    if (status === 'queued' || status === 'downloading') {
      return { label: t('cancel'), onPress: () => cancelDownload(pack) };
    }
    const label = t(status === 'stale' ? 'offline.update' : 'retry');
    return { label, onPress: () => downloadAgain(pack) };
  }

  return { downloadAgain, cancelDownload, deletePack, getMainAction };
}
