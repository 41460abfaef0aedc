import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { createExpressApp } from './api/expressApp.js';
import { createLogger } from './logger.js';
import { startMaintenance } from './maintenance.js';
import { startRealtimeServer } from './realtime/realtimeServer.js';
import { openRoadData } from './roadData/roadData.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Builds the HTTP and realtime server. Every router and service receives the same `context`.
 * The caller owns `database` and closes it after `close()`.
 */
export async function createApp({ config, database, integrations }) {
  const context = {
    config,
    database,
    integrations,
    logger: createLogger(config),
    events: new EventEmitter(),
    getNow: integrations.clock.getNow,
  };
  context.roadData = openRoadData(context);
  const httpServer = createServer(createExpressApp(context));
  const realtimeServer = startRealtimeServer(context, httpServer);
  const stopMaintenance = startMaintenance(context);

  /** Resolves to the bound port. */
  async function startListening() {
    httpServer.listen(config.port, config.host);
    await once(httpServer, 'listening');
    return httpServer.address().port;
  }

  /** Refuses new connections and lets requests in progress finish. */
  async function closeApp() {
    stopMaintenance();
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // A proxy keeps its connections alive, and would send more requests until the timeout cut one.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const httpClosed = new Promise((resolve) => httpServer.close(resolve));
    await realtimeServer.close();
    await httpClosed;
    clearTimeout(timer);
    clearInterval(idleTimer);
    await context.roadData.close();
  }

  return { context, listen: startListening, close: closeApp };
}
