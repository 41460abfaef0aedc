import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import RouteMap from '../map/RouteMap';
import SvgMap from '../map/SvgMap';
import { useNavigationScene } from './useNavigationScene';

/**
 * `cameraMode` is 'follow', 'overview' or 'free'. `insets` is the part that other views cover.
 * With `isOffline` the map is drawn from the offline pack.
 */
export default function NavigationMap({
  route,
  summary,
  cameraMode,
  insets,
  isOffline,
  onUserPan,
}) {
  const { packs } = useServices();
  const { height } = useWindowDimensions();
  const scene = useNavigationScene({ route, summary, cameraMode, insets, height });
  const style = StyleSheet.absoluteFill;
  if (isOffline) return <SvgMap {...scene} loadTile={packs.loadTile} style={style} />;
  const camera = cameraMode === 'free' ? null : scene.camera;
  return <RouteMap {...scene} camera={camera} onUserPan={onUserPan} style={style} />;
}
