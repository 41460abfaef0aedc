import { deleteAccountFiles } from '../database/accountFiles';
import { loadCredentials, saveCredentials } from '../database/credentials';
import { deletePreferences } from '../database/preferences';
import { startQueryPersistence } from '../database/queryCache';
import { deleteWriteList, loadWrites } from '../database/queuedWrites';
import { selectGuidanceSession } from '../store/guidance';
import { failRestore, GUEST_ACCOUNT_ID, setSession } from '../store/session';
import { createSerialQueue } from './serialQueue';

const NO_CREDENTIALS = { token: null, userId: null, guestDrives: [] };
// Keeps the stored value under the 2 kB that every version of the iOS keychain accepts.
const MAX_GUEST_DRIVE_COUNT = 10;

function getAccountId(credentials) {
  return credentials.userId ?? GUEST_ACCOUNT_ID;
}

async function deleteAccountData(accountId) {
  await deleteWriteList(accountId);
  await deleteAccountFiles(accountId);
}

/** Owns the tokens, and switches the data on this device from one account to another. */
export function createSession(services) {
  const { store, queryClient } = services;
  let credentials = NO_CREDENTIALS;
  let stopQueryPersistence = null;
  let refusedToken = null;
  let resumeRestore = null;
  // Two overlapping switches would leave one account's cache persisting into another's directory.
  const runInOrder = createSerialQueue();

  function publishSession({ isExpired = false } = {}) {
    const guestDrives = credentials.guestDrives.map(({ driveId, shareToken }) => ({
      driveId,
      shareToken,
    }));
    store.dispatch(setSession({ userId: credentials.userId, guestDrives, isExpired }));
  }

  async function openAccount(nextCredentials) {
    closeSession();
    credentials = nextCredentials;
    const accountId = getAccountId(credentials);
    stopQueryPersistence = await startQueryPersistence(queryClient, accountId);
    const { preferences, writeQueue, planner, packs } = services;
    for (const service of [preferences, writeQueue, planner, packs]) {
      await service.openAccount(accountId);
    }
  }

  /** After a failure, such as a locked or damaged keystore, it waits for `retryRestore` or `skipRestore`. */
  async function restoreSession(readCredentials = loadCredentials) {
    try {
      await openAccount((await readCredentials()) ?? NO_CREDENTIALS);
      publishSession();
    } catch {
      store.dispatch(failRestore());
      await restoreSession(await new Promise((resolve) => (resumeRestore = resolve)));
    }
  }

  /** Continues signed out. The account's files wait for its next sign-in. */
  function skipRestore() {
    resumeRestore(async () => {
      await deletePreferences();
      return NO_CREDENTIALS;
    });
  }

  /** Moves the guest's running drive and unsent writes to `accountId`, and deletes the rest. */
  async function adoptGuestData(accountId) {
    await services.guidance.moveToAccount(accountId);
    for (const write of await loadWrites(GUEST_ACCOUNT_ID)) {
      await services.writeQueue.queueWrite(write);
    }
    await deleteAccountData(GUEST_ACCOUNT_ID);
  }

  /** Takes the `{ token, user }` reply of a sign-in request. */
  async function signIn({ token, user }) {
    const nextCredentials = { token, userId: user.id, guestDrives: [] };
    await saveCredentials(nextCredentials);
    await openAccount(nextCredentials);
    services.preferences.adoptUser(user);
    publishSession();
    await adoptGuestData(user.id);
  }

  /** Revokes the token, and removes the account and all of its data from this device. */
  async function signOut() {
    const accountId = getAccountId(credentials);
    // Ending a drive withdraws the car's marker, so it precedes the revocation of the token.
    await services.guidance.end();
    await saveCredentials(NO_CREDENTIALS);
    // Signing out must work without signal, so the server's answer is not awaited.
    services.api.post('/auth/sign-out').catch(() => {});
    await deletePreferences();
    await openAccount(NO_CREDENTIALS);
    publishSession();
    await deleteAccountData(accountId);
  }

  async function setGuestDrives(guestDrives) {
    credentials = { ...credentials, guestDrives: guestDrives.slice(-MAX_GUEST_DRIVE_COUNT) };
    await saveCredentials(credentials);
    publishSession();
  }

  /** Takes `{ driveId, shareToken, token }`. */
  function addGuestDrive(guestDrive) {
    const otherDrives = credentials.guestDrives.filter(
      ({ driveId }) => driveId !== guestDrive.driveId,
    );
    return setGuestDrives([...otherDrives, guestDrive]);
  }

  function waitForGuidanceEnd() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        if (selectGuidanceSession(store.getState())) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function deleteToken(token) {
    if (token !== credentials.token) {
      await setGuestDrives(credentials.guestDrives.filter((drive) => drive.token !== token));
      return;
    }
    await saveCredentials(NO_CREDENTIALS);
    await openAccount(NO_CREDENTIALS);
    publishSession({ isExpired: true });
  }

  /** Drops a token that the server refused. The account's unsent changes wait for its next sign-in. */
  async function expireToken(token) {
    if (token === refusedToken) return;
    refusedToken = token;
    if (selectGuidanceSession(store.getState())) await waitForGuidanceEnd();
    await runInOrder(() => deleteToken(token));
  }

  /** The account's token or, without an account, the guest token for `driveId`. */
  function getToken(driveId) {
    const guestDrive = credentials.guestDrives.findLast(
      (drive) => !driveId || drive.driveId === driveId,
    );
    return credentials.token ?? guestDrive?.token ?? null;
  }

  function getGuestTokens() {
    return credentials.guestDrives.map((drive) => drive.token);
  }

  function closeSession() {
    stopQueryPersistence?.();
    queryClient.clear();
    services.writeQueue.closeAccount();
    services.packs.closeAccount();
  }

  return {
    restoreSession,
    retryRestore: () => resumeRestore(loadCredentials),
    skipRestore,
    closeSession,
    signIn: (reply) => runInOrder(() => signIn(reply)),
    signOut: () => runInOrder(signOut),
    addGuestDrive,
    expireToken,
    getToken,
    getGuestTokens,
  };
}
