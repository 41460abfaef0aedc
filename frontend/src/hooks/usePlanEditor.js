import {
  addShapingPoint,
  appendStop,
  changeRouting,
  insertStop,
  moveStop,
  reversePlan,
  updateStop,
} from '@cavalcade/core/route/editing';
import { isRoundTrip } from '@cavalcade/core/route/roundTrip';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectPlan } from '../store/planner';

/** The edits that involve a choice or a question. The others go straight to `planner.editPlan`. */
export function usePlanEditor() {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { planner, store } = useServices();
  const hasFixedLegs = () => selectPlan(store.getState()).legs.some((leg) => leg?.isFixed);

  /** A round trip and an imported file already have their finish, so a new stop goes on the way. */
  function addStop({ name, lat, lon }) {
    const stop = { name, lat, lon, isAutoNamed: !name };
    selectionAsync();
    planner.editPlan((plan) => {
      const hasFinish = isRoundTrip(plan) || (plan.source === 'gpx' && plan.stops.length > 1);
      return hasFinish ? insertStop(plan, stop) : appendStop(plan, stop);
    });
  }

  function addPointOnLine(point) {
    selectionAsync();
    planner.editPlan((plan) => addShapingPoint(plan, point));
  }

  /** A name that the server chose for the old position is chosen again for the new one. */
  function dragStop(stopId, point) {
    planner.editPlan((plan) => {
      const stop = plan.stops.find(({ id }) => id === stopId);
      const movedPlan = moveStop(plan, stopId, point);
      return stop.isAutoNamed ? updateStop(movedPlan, stopId, { name: '' }) : movedPlan;
    });
  }

  async function setRouting(changes) {
    const includesFixedLegs =
      hasFixedLegs() &&
      (await askConfirmation({
        title: t('planner.fixedRoads.title'),
        message: t('planner.fixedRoads.modeMessage'),
        confirmLabel: t('planner.fixedRoads.replace'),
        cancelLabel: t('planner.fixedRoads.keep'),
      }));
    planner.editPlan((plan) => changeRouting(plan, changes, { includesFixedLegs }));
  }

  async function reverseRoute() {
    const isConfirmed =
      !hasFixedLegs() ||
      (await askConfirmation({
        title: t('planner.fixedRoads.title'),
        message: t('planner.fixedRoads.reverseMessage'),
        confirmLabel: t('planner.menu.reverse'),
      }));
    if (isConfirmed) planner.editPlan(reversePlan);
  }

  return { addStop, addPointOnLine, dragStop, setRouting, reverseRoute };
}
