import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { fonts } from '../../../theme/tokens';
import { useMapPalette } from '../useMapPalette';
import { createMapLibreStyle, createStyleLayers } from './mapLibreStyle';
import { useIsFontLoaded } from './useIsFontLoaded.web';

const MAP_OPTIONS = {
  attributionControl: false,
  dragRotate: false,
  touchPitch: false,
  maxZoom: 18,
  maxPitch: 75,
};

/** Returns null where the browser gives no WebGL context. */
function createMap(container, style) {
  try {
    return new MapLibreMap({ ...MAP_OPTIONS, container, style });
  } catch {
    return null;
  }
}

function reportBusyState(map, container) {
  const setBusy = (isBusy) => container.setAttribute('aria-busy', isBusy);
  setBusy(true);
  map.on('render', () => setBusy(!map.loaded()));
  map.on('idle', () => setBusy(false));
}

/** A tile request without signal fails with status 0. That is expected, and screens report it. */
function logMapError({ error }) {
  if (error.status !== 0) console.error(error);
}

function applyPalette(map, palette) {
  for (const { id, paint } of createStyleLayers(palette)) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  }
}

/** Runs a MapLibre map in the element of `containerRef`. `map` is null until its style has loaded. */
export function useMapLibre() {
  const { api } = useServices();
  const palette = useMapPalette();
  const [initialPalette] = useState(palette);
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  // MapLibre rasterizes each glyph once, and would keep those of a fallback font.
  const isFontLoaded = useIsFontLoaded(fonts.semiBold);

  useEffect(() => {
    if (!isFontLoaded) return undefined;
    const style = createMapLibreStyle(api.getUrl('/tiles/{z}/{x}/{y}.pbf'), initialPalette);
    const newMap = createMap(containerRef.current, style);
    setHasFailed(!newMap);
    if (!newMap) return undefined;
    reportBusyState(newMap, containerRef.current);
    newMap.on('error', logMapError);
    newMap.once('style.load', () => setMap(newMap));
    return () => {
      setMap(null);
      // React cleans up a parent first, and the lines and markers still need the map to detach.
      queueMicrotask(() => newMap.remove());
    };
  }, [api, initialPalette, isFontLoaded]);

  useEffect(() => {
    if (map) applyPalette(map, palette);
  }, [map, palette]);

  return { containerRef, map, hasFailed };
}
