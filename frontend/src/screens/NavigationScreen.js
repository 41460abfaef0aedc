import { useSelector } from 'react-redux';
import DrivingMode from '../components/guidance/DrivingMode';
import NavigationView from '../components/guidance/NavigationView';
import { useActiveRoute } from '../hooks/useActiveRoute';
import { useSessionExit } from '../hooks/useSessionExit';
import { selectGuidanceSession, selectGuidanceSummary } from '../store/guidance';

export default function NavigationScreen() {
  const session = useSelector(selectGuidanceSession);
  const summary = useSelector(selectGuidanceSummary);
  const route = useActiveRoute();
  useSessionExit(summary === null);
  if (!summary || !route) return null;
  return (
    <DrivingMode>
      <NavigationView session={session} route={route} summary={summary} />
    </DrivingMode>
  );
}
