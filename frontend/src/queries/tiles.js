import { getTileKey } from '@cavalcade/core/map/tileGrid';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectIsOnline } from '../store/connection';

async function readTileReply(response) {
  return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
}

/**
 * Returns `loadTile(address)`, which resolves to the tile's bytes or null. Its identity changes
 * with the connection, so that maps load their missing tiles when the signal returns.
 */
export function useTileLoader() {
  const { api, queryClient } = useServices();
  const isOnline = useSelector(selectIsOnline);
  return useCallback(
    async (address) => {
      const tileKey = getTileKey(address);
      const queryKey = ['tiles', tileKey];
      if (!isOnline) return queryClient.getQueryData(queryKey) ?? null;
      return queryClient.fetchQuery({
        queryKey,
        queryFn: ({ signal }) =>
          api.get(`/tiles/${tileKey}.pbf`, { signal, readReply: readTileReply }),
        staleTime: Infinity,
      });
    },
    [api, queryClient, isOnline],
  );
}
