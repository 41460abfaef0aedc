import { getLineStyle } from '@cavalcade/core/map/lineStyles';
import { memo, useEffect, useId } from 'react';
import { useMapPalette } from '../useMapPalette';
import { useStableValue } from '../useStableValue';
import { toLngLat } from './conversions';
import { CASING_SLOT_ID, LINE_SLOT_IDS } from './mapLibreStyle';

function createLayer(id, source, { color, width, cap, dash }) {
  const paint = { 'line-color': color, 'line-width': width };
  if (dash) paint['line-dasharray'] = dash.map((length) => length / width);
  return { id, source, type: 'line', layout: { 'line-cap': cap, 'line-join': 'round' }, paint };
}

function WebLine({ map, points, kind, color }) {
  const id = useId();
  const style = useStableValue(getLineStyle({ kind, color }, useMapPalette()));

  useEffect(() => {
    const casingId = `${id}Casing`;
    const casingStyle = { color: style.casingColor, width: style.casingWidth, cap: 'round' };
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer(createLayer(casingId, id, casingStyle), CASING_SLOT_ID);
    map.addLayer(createLayer(id, id, style), LINE_SLOT_IDS[style.order]);
    return () => map.removeLayer(id).removeLayer(casingId).removeSource(id);
  }, [map, id, style]);

  // A new `style` replaces the source, which then needs its data again.
  useEffect(() => {
    map.getSource(id).setData({ type: 'LineString', coordinates: points.map(toLngLat) });
  }, [map, id, style, points]);

  return null;
}

export default memo(WebLine);
