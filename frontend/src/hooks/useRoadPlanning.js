import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getAppendOrigin } from '@cavalcade/core/route/editing';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectHasUnsavedPlan, selectPlan } from '../store/planner';
import { useCurrentLocation } from './useCurrentLocation';
import { useOpenPlanner } from './useOpenPlanner';
import { useSignInGuard } from './useSignInGuard';

// Matching can move the end of a catalog line this far to put it on a road.
const ROAD_END_TOLERANCE_M = 200;

function selectUnsavedPlan(state) {
  return selectHasUnsavedPlan(state) ? selectPlan(state) : null;
}

function hasFixedLegAt({ stops, legs }, point) {
  return stops.some(
    (stop, index) =>
      (legs[index - 1]?.isFixed || legs[index]?.isFixed) &&
      getDistanceM(stop, point) <= ROAD_END_TOLERANCE_M,
  );
}

function useIsRoadInPlan({ parts }) {
  const ends = useMemo(
    () => [decodePolyline(parts[0])[0], decodePolyline(parts.at(-1)).at(-1)],
    [parts],
  );
  return useSelector((state) => {
    const plan = selectUnsavedPlan(state);
    return plan !== null && ends.every((point) => hasFixedLegAt(plan, point));
  });
}

function fetchRoadDraft(api, road, origin) {
  return api.post(`/roads/${road.id}/draft`, {
    origin: origin && { lat: origin.lat, lon: origin.lon },
  });
}

/** `addRoad()` appends the whole of `road` to the plan without leaving the screen. */
export function useAddRoad(road) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, planner, store } = useServices();
  const { showToast, showError } = useOverlays();
  const runSignedIn = useSignInGuard(t('discover.add.signIn'));
  const showPlan = () => navigation.navigate('Planner');

  async function appendRoad() {
    const plan = selectUnsavedPlan(store.getState());
    const draft = await fetchRoadDraft(api, road, plan && getAppendOrigin(plan));
    // The planner routes the connecting leg in the background and shows its own failures.
    planner.appendDraft(draft);
    selectionAsync();
    const action = { label: t('discover.add.open'), onPress: showPlan };
    const count = draft.omittedPartCount;
    const textKey = count > 0 ? 'discover.add.partial' : 'discover.add.added';
    showToast(t(textKey, { name: road.name, count }), action);
  }

  // Mutations of one scope run in turn, so each road continues from the one tapped before it.
  const { mutate, isPending } = useMutation({
    mutationFn: appendRoad,
    scope: { id: 'addRoad' },
    onError: showError,
  });
  return {
    addRoad: () => runSignedIn(mutate),
    showPlan,
    isAdding: isPending,
    isInPlan: useIsRoadInPlan(road),
  };
}

/** `driveRoad()` opens the planner with only `road`, from the end that is nearer to the user. */
export function useDriveRoad(road) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast, showError } = useOverlays();
  const { location } = useCurrentLocation();
  const openPlanner = useOpenPlanner();
  const runSignedIn = useSignInGuard(t('discover.add.signIn'));
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchRoadDraft(api, road, location),
    onError: showError,
  });

  async function openDraft({ omittedPartCount: count, ...draft }) {
    const isOpened = await openPlanner({ draft });
    if (isOpened && count > 0) showToast(t('discover.add.partial', { name: road.name, count }));
  }

  // A callback passed to `mutate` is dropped if the user has left the screen meanwhile.
  const openRoad = () => mutate(undefined, { onSuccess: openDraft });
  return { driveRoad: () => runSignedIn(openRoad), isOpening: isPending };
}
