import { useNavigationScene } from '../../components/guidance/useNavigationScene';
import SvgMap from '../../components/map/SvgMap';
import { spacing } from '../../theme/tokens';
import { PROGRESS_CARD_HEIGHT } from './ProgressCard';
import { useCarTileLoader } from './useCarTileLoader';

// The screen is about half as high as a phone's, and should show as much of the road ahead.
const ZOOM_OFFSET = -1.2;
const CAR_CLEARANCE = 64;

// Animations follow the phone's frame clock, which stops while its screen is off.
function adaptCamera(camera) {
  return camera.bounds ? camera : { ...camera, zoom: camera.zoom + ZOOM_OFFSET, durationMs: 0 };
}

export default function GuidanceMap({ route, summary, cameraMode, size, insets }) {
  const loadTile = useCarTileLoader();
  const scene = useNavigationScene({
    route,
    summary,
    cameraMode,
    height: size.height,
    carClearance: CAR_CLEARANCE,
    insets: { ...insets, bottom: insets.bottom + PROGRESS_CARD_HEIGHT + spacing.sm },
  });
  return <SvgMap {...scene} {...size} camera={adaptCamera(scene.camera)} loadTile={loadTile} />;
}
