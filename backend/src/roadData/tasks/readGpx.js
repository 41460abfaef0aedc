import { readGpxOutline } from '../../importers/gpx/readGpxOutline.js';

export default function readGpx(_graph, { bytes, ...options }) {
  return readGpxOutline(bytes, options);
}
