import { listCanvasTiles } from '@cavalcade/core/map/canvas';
import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { getTileKey } from '@cavalcade/core/map/tileGrid';
import { useEffect, useRef, useState } from 'react';
import { useStableValue } from '../useStableValue';

// The covers of a list share their tiles, so each is decoded once.
const layersByBytes = new WeakMap();

async function loadDecodedTile(loadTile, address) {
  const bytes = await loadTile(address);
  if (!bytes) return null;
  if (!layersByBytes.has(bytes)) layersByBytes.set(bytes, decodeTile(bytes));
  return { address, layers: layersByBytes.get(bytes) };
}

/** A tile that fails to load is left out, and is requested again with the next set. */
async function loadTiles(loadTile, addresses, loadedTiles) {
  const tilesByKey = new Map(loadedTiles.map((tile) => [getTileKey(tile.address), tile]));
  const results = await Promise.allSettled(
    addresses.map(
      (address) => tilesByKey.get(getTileKey(address)) ?? loadDecodedTile(loadTile, address),
    ),
  );
  return results.map((result) => result.value).filter(Boolean);
}

/** The decoded tiles that cover `canvas`. The previous ones stay until the next have loaded. */
export function useTiles(canvas, loadTile) {
  const addresses = useStableValue(listCanvasTiles(canvas));
  const [tiles, setTiles] = useState([]);
  const tilesRef = useRef(tiles);

  useEffect(() => {
    let isCurrent = true;
    loadTiles(loadTile, addresses, tilesRef.current).then((loadedTiles) => {
      if (!isCurrent) return;
      tilesRef.current = loadedTiles;
      setTiles(loadedTiles);
    });
    return () => {
      isCurrent = false;
    };
  }, [addresses, loadTile]);

  return tiles;
}
