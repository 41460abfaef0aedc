import { GPX_MEDIA_TYPE } from '@cavalcade/core/schemas/import';
import { createFileName } from '@cavalcade/core/text/fileName';
import { useMutation } from '@tanstack/react-query';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { exportPrintablePage, exportTextFile } from '../services/documents';
import { useUnits } from './useUnits';

/** Menu actions that export the route `routeId`, or with `shareToken` the drive on it. */
export function useRouteExport({ routeId, shareToken, title }) {
  const { api } = useServices();
  const { showError } = useOverlays();
  const units = useUnits();
  const basePath = shareToken ? `/share/${shareToken}` : `/routes/${routeId}`;

  function fetchText(name, query) {
    return api.get(`${basePath}/${name}`, { query, readReply: (response) => response.text() });
  }

  const gpxExport = useMutation({
    async mutationFn() {
      const text = await fetchText('gpx');
      await exportTextFile({
        fileName: createFileName(title, 'gpx'),
        text,
        mediaType: GPX_MEDIA_TYPE,
      });
    },
    onError: showError,
  });

  const sheetExport = useMutation({
    async mutationFn() {
      const html = await fetchText('sheet', { units });
      await exportPrintablePage({ fileName: createFileName(title, 'pdf'), html });
    },
    onError: showError,
  });

  return {
    exportGpx: () => gpxExport.mutate(),
    openRouteSheet: () => sheetExport.mutate(),
    isExporting: gpxExport.isPending || sheetExport.isPending,
  };
}
