import { randomUUID } from 'expo-crypto';
import {
  deleteWriteBody,
  loadWrites,
  saveWriteBody,
  saveWriteList,
} from '../database/queuedWrites';
import { selectIsOnline } from '../store/connection';
import { GUEST_ACCOUNT_ID } from '../store/session';
import { selectWrites, setWrites } from '../store/writes';
import { isTransientError, SLOW_CALL_MS } from './apiClient';
import { createSerialQueue } from './serialQueue';

const RETRY_DELAY_MS = 15_000;

/**
 * The one path for writes. A write is stored before it is sent and leaves the queue only on the
 * server's answer. Its id is its idempotency key, so a repeat after a kill or a timeout is harmless.
 */
export function createWriteQueue({ store, queryClient, api }) {
  /** The `resolve` and `reject` of each caller that still waits for its write, by write id. */
  const callers = new Map();
  /** `{ id, isSending, retryTimer }` of the open account. */
  let account = null;
  const runInOrder = createSerialQueue();

  const getWrites = () => selectWrites(store.getState());

  /** Applies `change(writes)` on disk first and then in memory, one change at a time. */
  function changeWrites(change) {
    const owner = account;
    return runInOrder(async () => {
      if (account !== owner) return;
      await saveWriteList(owner.id, change(getWrites()));
      if (account === owner) store.dispatch(setWrites(change(getWrites())));
    });
  }

  function updateWrites(predicate, fields) {
    return changeWrites((writes) =>
      writes.map((write) => (predicate(write) ? { ...write, ...fields } : write)),
    );
  }

  async function removeWrite(write) {
    const accountId = account.id;
    await changeWrites((writes) => writes.filter(({ id }) => id !== write.id));
    await deleteWriteBody(accountId, write);
  }

  function invalidateQueries(write) {
    for (const queryKey of write.invalidates ?? []) queryClient.invalidateQueries({ queryKey });
  }

  function requestWrite({ id, method, path, body, headers, driveId }) {
    return api.sendRequest(method, path, {
      body,
      driveId,
      headers: { 'Idempotency-Key': id, ...headers },
    });
  }

  /** Lets every caller go on, with its write shown as pending. */
  function deferWrites() {
    store.dispatch(setWrites(getWrites().map((write) => ({ ...write, isDeferred: true }))));
    for (const caller of callers.values()) caller.resolve({ isQueued: true, reply: null });
    callers.clear();
  }

  function recordRefusal(refusedWrite, { code, details }) {
    const { id, method, path } = refusedWrite;
    // A later edit is based on the refused version, whose number another device's edit now has.
    const isRefused = (write) =>
      write.id === id ||
      (code === 'staleVersion' && write.method === method && write.path === path);
    return updateWrites(isRefused, { failure: { code, details }, isDeferred: true });
  }

  async function settleWrite(write, { reply, error }) {
    const caller = callers.get(write.id);
    callers.delete(write.id);
    try {
      // Without a caller to show the refusal, it stays in the queue for the user to review.
      if (error && !caller) await recordRefusal(write, error);
      else await removeWrite(write);
    } finally {
      invalidateQueries(write);
      if (error) caller?.reject(error);
      else caller?.resolve({ isQueued: false, reply });
    }
  }

  /** Sends the writes of `sender` in order. Returns false if one has to wait. */
  async function drainQueue(sender) {
    for (;;) {
      const write = account === sender && getWrites().find(({ failure }) => !failure);
      if (!write) return true;
      const result = await requestWrite(write).then(
        (reply) => ({ reply }),
        (error) => ({ error }),
      );
      if (account !== sender) return true;
      // An account can sign in again after a 401; a guest token is gone for good.
      const isSignInNeeded = result.error?.status === 401 && sender.id !== GUEST_ACCOUNT_ID;
      if (isSignInNeeded || (result.error && isTransientError(result.error))) return false;
      await settleWrite(write, result);
    }
  }

  async function sendPending() {
    const sender = account;
    if (!sender || sender.isSending) return;
    sender.isSending = true;
    clearTimeout(sender.retryTimer);
    // After a storage failure the stored list is behind, which at worst repeats a write.
    const isDrained = await drainQueue(sender).catch(() => false);
    sender.isSending = false;
    if (isDrained) return;
    deferWrites();
    sender.retryTimer = setTimeout(sendPending, RETRY_DELAY_MS);
  }

  async function appendWrite(write) {
    await saveWriteBody(account.id, write);
    await changeWrites((writes) => [...writes, write]);
  }

  async function sendThroughQueue(write) {
    await appendWrite(write);
    const outcome = new Promise((resolve, reject) => callers.set(write.id, { resolve, reject }));
    const timer = setTimeout(deferWrites, selectIsOnline(store.getState()) ? SLOW_CALL_MS : 0);
    sendPending();
    return outcome.finally(() => clearTimeout(timer));
  }

  /** Like `sendWrite`, but resolves as soon as the write is stored. */
  async function queueWrite(fields) {
    await appendWrite({ id: randomUUID(), ...fields });
    sendPending();
  }

  /**
   * Sends `{ method, path, body, headers, driveId, label, invalidates }` and resolves to
   * `{ isQueued, reply }`. With `isQueueable: false` it fails instead of waiting for signal.
   */
  async function sendWrite({ isQueueable = true, ...fields }) {
    const write = { id: randomUUID(), ...fields };
    if (isQueueable) return sendThroughQueue(write);
    const reply = await requestWrite(write);
    invalidateQueries(write);
    return { isQueued: false, reply };
  }

  async function retryWrite(write) {
    await updateWrites(({ id }) => id === write.id, { failure: null });
    await sendPending();
  }

  async function discardWrite(write) {
    await removeWrite(write);
    invalidateQueries(write);
  }

  async function openAccount(accountId) {
    const writes = await loadWrites(accountId);
    store.dispatch(setWrites(writes.map((write) => ({ ...write, isDeferred: true }))));
    account = { id: accountId, isSending: false, retryTimer: null };
    sendPending();
  }

  function closeAccount() {
    deferWrites();
    clearTimeout(account?.retryTimer);
    account = null;
  }

  return {
    sendWrite,
    queueWrite,
    sendPending,
    retryWrite,
    discardWrite,
    openAccount,
    closeAccount,
  };
}
