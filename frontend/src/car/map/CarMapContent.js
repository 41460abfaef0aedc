import { useSelector } from 'react-redux';
import { useActiveRoute } from '../../hooks/useActiveRoute';
import { selectGuidanceSummary } from '../../store/guidance';
import GuidanceMap from './GuidanceMap';
import GuidanceOverlay from './GuidanceOverlay';
import ParkedMap from './ParkedMap';

export default function CarMapContent({ displayState, size, insets }) {
  const { cameraMode, parkedLocation, selection } = displayState;
  const route = useActiveRoute();
  const summary = useSelector(selectGuidanceSummary);
  if (!route || !summary) {
    return (
      <ParkedMap location={parkedLocation} selection={selection} size={size} insets={insets} />
    );
  }
  return (
    <>
      <GuidanceMap
        route={route}
        summary={summary}
        cameraMode={cameraMode}
        size={size}
        insets={insets}
      />
      <GuidanceOverlay summary={summary} insets={insets} />
    </>
  );
}
