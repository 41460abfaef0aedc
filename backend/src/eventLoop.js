import { setImmediate } from 'node:timers/promises';

let lastIteration = Promise.resolve();

/**
 * Resolves in an event loop iteration that no other caller gets. When many requests at once each
 * have synchronous work to do, sockets and queries are then served between every two of them.
 */
export function waitForOwnIteration() {
  lastIteration = lastIteration.then(() => setImmediate());
  return lastIteration;
}
