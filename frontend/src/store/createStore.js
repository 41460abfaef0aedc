import { configureStore } from '@reduxjs/toolkit';
import connection from './connection';
import guidance from './guidance';
import live from './live';
import packs from './packs';
import planner from './planner';
import preferences from './preferences';
import session from './session';
import writes from './writes';

export function createStore() {
  return configureStore({
    reducer: { connection, guidance, live, packs, planner, preferences, session, writes },
    // These checks walk the whole state on every action, and a plan holds long geometry.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
