import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { selectPlanner } from '../../store/planner';
import RouteMap from '../map/RouteMap';
import { useRouteLines } from '../map/useRouteLines';

/** `onTouch` is called for every interaction, so that the camera stays where the user works. */
export default function PlannerMap({ camera, padding, onTouch, onSelectStop }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { plan, draft } = useSelector(selectPlanner);
  const { addStop, addPointOnLine, dragStop } = usePlanEditor();
  const lines = useRouteLines(draft);

  function handlePress(point) {
    onTouch();
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else addStop(point);
  }

  function handleLinePress(_lineId, point) {
    onTouch();
    addPointOnLine(point);
    if (!plan.stops.some((stop) => stop.isShapingPoint)) showToast(t('planner.shapingHint'));
  }

  function handleDragEnd(stopId, point) {
    onTouch();
    dragStop(stopId, point);
  }

  return (
    <RouteMap
      accessibilityLabel={t('planner.map')}
      lines={lines}
      markers={createStopMarkers(plan.stops, { isDraggable: true, hasShapingPoints: true })}
      camera={camera}
      padding={padding}
      onPress={handlePress}
      onLinePress={handleLinePress}
      onMarkerPress={onSelectStop}
      onMarkerDragEnd={handleDragEnd}
      onUserPan={onTouch}
    />
  );
}
