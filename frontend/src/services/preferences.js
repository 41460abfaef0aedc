import { loadPreferences, savePreferences } from '../database/preferences';
import i18n from '../i18n/i18n';
import { getDefaultPreferences, mergePreferences, selectPreferences } from '../store/preferences';
import { selectIsSignedIn } from '../store/session';
import { selectWrites } from '../store/writes';
import { ME_KEY } from './currentUser';

/** Preferences apply at once and without an account. With one, they also follow it across devices. */
export function createPreferences(services) {
  const { store, queryClient } = services;
  let changeCount = 0;

  function applyPreferences(changes) {
    store.dispatch(mergePreferences(changes));
    return savePreferences(selectPreferences(store.getState()));
  }

  function hasUnsentChange() {
    return selectWrites(store.getState()).some((write) => write.path === '/me' && !write.failure);
  }

  async function openAccount() {
    store.dispatch(mergePreferences({ ...getDefaultPreferences(), ...(await loadPreferences()) }));
  }

  function adoptUser(user) {
    queryClient.setQueryData(ME_KEY, user);
    applyPreferences(user);
  }

  /** Fetches the user and takes over their preferences, unless this device has a newer change. */
  async function fetchUser(signal) {
    const initialChangeCount = changeCount;
    const wasSynchronized = !hasUnsentChange();
    const user = await services.api.get('/me', { signal });
    if (wasSynchronized && changeCount === initialChangeCount) applyPreferences(user);
    return user;
  }

  async function updatePreferences(changes) {
    changeCount++;
    await applyPreferences(changes);
    if (!selectIsSignedIn(store.getState())) return;
    const label = i18n.t('sync.settings');
    await services.writeQueue.sendWrite({ method: 'PATCH', path: '/me', body: changes, label });
  }

  return { openAccount, adoptUser, fetchUser, updatePreferences };
}
