import { getStopNumber } from '@cavalcade/core/route/roundTrip';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import TurnListItem from '../components/guidance/TurnListItem';
import AppHeader from '../components/layout/AppHeader';
import ScreenFrame, { useScrollEndPadding } from '../components/layout/ScreenFrame';
import DrivingMode from '../components/guidance/DrivingMode';
import { useServices } from '../context/ServicesContext';
import { usePagePadding } from '../hooks/usePagePadding';
import { useUnits } from '../hooks/useUnits';
import { selectGuidanceSummary } from '../store/guidance';
import { spacing } from '../theme/tokens';
import { formatRouteTotals } from '../utils/driveDisplay';

/** The stops and maneuvers that are still ahead in `summary`, nearest first. */
function listItemsAhead(guidance, { remainingDistanceM, progressM }) {
  const stops = guidance.listStops();
  const stopItems = stops
    .map((stop) => ({
      key: stop.id,
      stop,
      number: getStopNumber(stops, stop.id),
      distanceM: Math.max(0, remainingDistanceM - (stops.at(-1).progressM - stop.progressM)),
    }))
    .filter(
      ({ stop }) =>
        stop.status === 'pending' || (stop.status === 'skipped' && stop.progressM >= progressM),
    );
  const maneuverItems = guidance
    .listUpcomingManeuvers()
    .filter((maneuver) => maneuver.type !== 'arrive')
    .map((maneuver) => ({
      key: `${maneuver.pointIndex}/${maneuver.progressM}`,
      maneuver,
      distanceM: maneuver.distanceM,
    }));
  // Rounding keeps a stop before the turn that is at the same point.
  return [...stopItems, ...maneuverItems].sort((left, right) =>
    Math.round(left.distanceM - right.distanceM),
  );
}

export default function TurnListScreen({ navigation }) {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const units = useUnits();
  const summary = useSelector(selectGuidanceSummary);
  const contentStyle = {
    ...usePagePadding(),
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: useScrollEndPadding({}),
  };
  const hasEnded = summary === null;

  useEffect(() => {
    if (hasEnded) navigation.goBack();
  }, [hasEnded, navigation]);
  if (hasEnded) return null;

  function getStopAction(stop) {
    if (summary.undoableStops.some(({ id }) => id === stop.id)) {
      return { label: t('undo'), onPress: guidance.undoSkipStop };
    }
    const canSkip = summary.canSkipStop && summary.nextStop.id === stop.id;
    return canSkip ? { label: t('guidance.actions.skipStop'), onPress: guidance.skipStop } : null;
  }

  const remaining = {
    distanceM: summary.remainingDistanceM,
    durationS: summary.remainingDurationS,
  };
  const subtitle = formatRouteTotals(remaining, units);
  return (
    <DrivingMode>
      <ScreenFrame header={<AppHeader title={t('guidance.turnList.title')} subtitle={subtitle} />}>
        <FlatList
          data={listItemsAhead(guidance, summary)}
          renderItem={({ item }) => (
            <TurnListItem item={item} action={item.stop && getStopAction(item.stop)} />
          )}
          windowSize={3}
          contentContainerStyle={contentStyle}
        />
      </ScreenFrame>
    </DrivingMode>
  );
}
