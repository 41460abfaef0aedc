import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTileLoader } from '../../queries/tiles';

/** A `loadTile` that reads the running session's offline pack before it asks the server. */
export function useCarTileLoader() {
  const { packs } = useServices();
  const loadServerTile = useTileLoader();
  return useCallback(
    async (address) => (await packs.loadTile(address)) ?? loadServerTile(address),
    [packs, loadServerTile],
  );
}
