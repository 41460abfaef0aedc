import { drawCoverSvg } from '../../exporters/coverSvg.js';

export default function drawCover(_graph, { regions, cover }) {
  return drawCoverSvg(regions, cover);
}
