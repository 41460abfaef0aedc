import { renderRouteGpx } from '../../exporters/routeGpx.js';

export default function writeGpx(_graph, { route, title }) {
  return renderRouteGpx(route, title);
}
