import { sizes } from '../../theme/tokens';

/** `boxSize` is the square centered on the coordinate. A moving marker glides for `glideMs`. */
export const MARKER_KINDS = {
  shapingPoint: { boxSize: sizes.touchTarget, zIndex: 1, glideMs: 0 },
  stop: { boxSize: sizes.touchTarget, zIndex: 2, glideMs: 0 },
  icon: { boxSize: sizes.touchTarget, zIndex: 3, glideMs: 0 },
  driver: { boxSize: sizes.touchTarget, zIndex: 4, glideMs: 1000 },
  puck: { boxSize: 68, zIndex: 5, glideMs: 1000 },
};
