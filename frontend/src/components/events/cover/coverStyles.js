import { COVER_PALETTE } from '@cavalcade/core/map/palette';

// Each scene is drawn in a box of this size, with the road at `GROUND_Y`.
export const SCENE_WIDTH = 180;
export const SCENE_HEIGHT = 160;
export const GROUND_Y = 142;

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export const BOLD_LINE = { ...LINE, stroke: COVER_PALETTE.route, strokeWidth: 2.6 };
export const FINE_LINE = { ...LINE, stroke: COVER_PALETTE.route, strokeWidth: 1.4 };
export const MUTED_LINE = { ...LINE, stroke: COVER_PALETTE.majorRoad, strokeWidth: 1.4 };
