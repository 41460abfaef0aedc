import { getRouteOptions } from '@cavalcade/core/route/options';
import { createSlice } from '@reduxjs/toolkit';

const MAX_UNDO_COUNT = 50;

export const EMPTY_PLAN = {
  title: '',
  source: 'manual',
  mode: 'scenic',
  ...getRouteOptions({}),
  stops: [],
  legs: [],
};

const initialState = {
  /** What the user has asked for. Legs that are not computed yet are null. */
  plan: EMPTY_PLAN,
  /** The last whole route, which stays on the map while an edit is routed or after it failed. */
  draft: null,
  /** `{ id, version, activeDrives }` of the saved route that is being edited. */
  savedRoute: null,
  isUnsaved: false,
  history: [],
  isRouting: false,
  failure: null,
};

const slice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    resetPlanner: (_state, { payload }) => ({ ...initialState, ...payload }),
    setPlan(state, { payload: { plan, draft } }) {
      const snapshot = { plan: state.plan, draft: state.draft, isUnsaved: state.isUnsaved };
      const history = [...state.history.slice(1 - MAX_UNDO_COUNT), snapshot];
      Object.assign(state, {
        plan,
        draft,
        history,
        isUnsaved: true,
        isRouting: false,
        failure: null,
      });
    },
    undoEdit(state) {
      Object.assign(state, state.history.pop(), { isRouting: false, failure: null });
    },
    startRouting(state) {
      Object.assign(state, { isRouting: true, failure: null });
    },
    finishRouting(state, { payload }) {
      Object.assign(state, payload, { isRouting: false });
    },
  },
});

export const { resetPlanner, setPlan, undoEdit, startRouting, finishRouting } = slice.actions;
export default slice.reducer;

export const selectPlanner = (state) => state.planner;
export const selectPlan = (state) => state.planner.plan;
export const selectPlannerDraft = (state) => state.planner.draft;
export const selectHasUnsavedPlan = ({ planner }) =>
  planner.isUnsaved && planner.plan.stops.length > 0;
