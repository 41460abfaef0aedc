import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { appendDraft, isPlanRouted } from '@cavalcade/core/route/editing';
import { getRouteOptions } from '@cavalcade/core/route/options';
import { completeStops } from '@cavalcade/core/route/stops';
import { MAX_STOP_COUNT } from '@cavalcade/core/schemas/route';
import { getAccountPath, readJson, writeJson } from '../database/accountFiles';
import {
  EMPTY_PLAN,
  finishRouting,
  resetPlanner,
  selectPlanner,
  setPlan,
  startRouting,
  undoEdit,
} from '../store/planner';

/** The plan of `content`: a route, a draft, or only some stops. Absent fields come from `basePlan`. */
function createPlan(content, basePlan = EMPTY_PLAN) {
  const fields = { ...basePlan, ...content };
  return {
    title: fields.title ?? '',
    source: fields.source,
    mode: fields.mode,
    ...getRouteOptions(fields),
    stops: completeStops(fields.stops),
    legs: fields.stops.slice(1).map((_stop, index) => fields.legs[index] ?? null),
  };
}

/** Holds the plan that is being edited, has its missing legs routed, and keeps it across restarts. */
export function createPlanner({ store, api }) {
  let planPath = null;
  let requestController = null;
  let lastRequest = null;

  const getState = () => selectPlanner(store.getState());
  const abortRequest = () => requestController?.abort();

  function commitChange(action) {
    store.dispatch(action);
    const { plan, draft, savedRoute, isUnsaved } = getState();
    // On a full disk the plan stays in memory and can still be saved to the server.
    writeJson(planPath, isUnsaved ? { plan, draft, savedRoute, isUnsaved } : null).catch(() => {});
  }

  /** A newer request or edit supersedes this one, whose reply is then dropped. */
  async function requestDraft(request) {
    abortRequest();
    lastRequest = request;
    requestController = new AbortController();
    const { signal } = requestController;
    store.dispatch(startRouting());
    try {
      const draft = await api.post(request.path, request.body, { signal });
      if (!signal.aborted) {
        commitChange(request.createAction({ draft, plan: createPlan(draft, getState().plan) }));
      }
    } catch ({ code, details }) {
      if (!signal.aborted) store.dispatch(finishRouting({ failure: { code, details } }));
    }
  }

  async function routeMissingLegs() {
    const { plan } = getState();
    if (plan.stops.length < 2 || isPlanRouted(plan)) return;
    await requestDraft({ path: '/directions', body: plan, createAction: finishRouting });
  }

  function getDraftAfterEdit(plan) {
    const { draft } = getState();
    if (plan.stops.length < 2) return null;
    if (!isPlanRouted(plan)) return draft;
    const newDraft = assembleDraft(plan);
    const isSameLine = Math.abs(newDraft.distanceM - draft?.distanceM) <= 1;
    return { ...newDraft, coverageGaps: isSameLine ? draft.coverageGaps : null };
  }

  /** Applies `change(plan)`, one of the core editing functions. */
  async function editPlan(change) {
    const editedPlan = change(getState().plan);
    // Without a leg, nothing remains of an imported or described route.
    const plan = editedPlan.legs.length > 0 ? editedPlan : { ...editedPlan, source: 'manual' };
    if (plan.stops.length > MAX_STOP_COUNT) {
      store.dispatch(
        finishRouting({ failure: { code: 'stopLimit', details: { limit: MAX_STOP_COUNT } } }),
      );
      return;
    }
    abortRequest();
    commitChange(setPlan({ plan, draft: getDraftAfterEdit(plan) }));
    await routeMissingLegs();
  }

  /** Takes `{ start, targetDistanceM, bearingDeg, seed }`. */
  function generateLoop(loop) {
    const body = { ...getRouteOptions(getState().plan), ...loop };
    return requestDraft({ path: '/directions/loop', body, createAction: setPlan });
  }

  function undoLastEdit() {
    abortRequest();
    commitChange(undoEdit());
    return routeMissingLegs();
  }

  /** Stops waiting. The stops and the last route stay, so the user can retry or undo. */
  function cancelRouting() {
    abortRequest();
    store.dispatch(finishRouting({ failure: { code: 'routingCancelled' } }));
  }

  /** Starts over from a saved `route`, a `draft`, some `stops` or nothing. */
  function openPlan({ route, draft, ...fields }) {
    abortRequest();
    const content = route ?? draft ?? fields;
    const plan = createPlan(content);
    commitChange(
      resetPlanner({
        plan,
        draft: isPlanRouted(plan)
          ? { ...assembleDraft(plan), coverageGaps: content.coverageGaps }
          : null,
        savedRoute: route
          ? { id: route.id, version: route.version, activeDrives: route.activeDrives ?? [] }
          : null,
        isUnsaved: !route,
      }),
    );
    routeMissingLegs();
  }

  /** Adds `draft` to the unsaved plan. A plan that has been saved since is left alone. */
  function appendToPlan(draft) {
    if (!getState().isUnsaved) openPlan({});
    return editPlan((plan) => appendDraft(plan, draft));
  }

  async function openAccount(accountId) {
    abortRequest();
    planPath = getAccountPath(accountId, 'plan.json');
    store.dispatch(resetPlanner(await readJson(planPath)));
    routeMissingLegs();
  }

  return {
    openAccount,
    openPlan,
    editPlan,
    generateLoop,
    undoLastEdit,
    cancelRouting,
    retryRouting: () => requestDraft(lastRequest),
    appendDraft: appendToPlan,
    setIsUnsaved: (isUnsaved) => commitChange(resetPlanner({ ...getState(), isUnsaved })),
    dispose: abortRequest,
  };
}
