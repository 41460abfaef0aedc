import { createStore } from '../store/createStore';
import { createApiClient } from './apiClient';
import { createConnectionMonitor } from './connectionMonitor';
import { createGuidanceController } from './guidance/guidanceController';
import { createLiveService } from './live/liveService';
import { createPackService } from './packs/packService';
import { createPlanner } from './planner';
import { createPreferences } from './preferences';
import { createQueryClient } from './queryClient';
import { createSession } from './session';
import { createWriteQueue } from './writeQueue';

/**
 * Builds and starts everything that runs outside React, on top of `deviceServices`.
 * `services.ready` resolves once the stored session and its data are loaded.
 */
export function createServices(deviceServices) {
  const services = { ...deviceServices, store: createStore(), queryClient: createQueryClient() };
  services.session = createSession(services);
  services.connection = createConnectionMonitor(services);
  services.api = createApiClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    getToken: services.session.getToken,
    onUnauthorized: services.session.expireToken,
    onReachability: services.connection.reportReachability,
  });
  services.writeQueue = createWriteQueue(services);
  services.preferences = createPreferences(services);
  services.planner = createPlanner(services);
  services.packs = createPackService(services);
  services.guidance = createGuidanceController(services);
  services.live = createLiveService(services);

  services.stopMonitoring = services.connection.startMonitoring();
  services.ready = services.session.restoreSession();
  return services;
}
