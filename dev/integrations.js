import { createFakeIdentityProviders } from './fakeIdentityProviders.js';
import { createFakeStores } from './fakeStores.js';

/** The stand-ins that replace real integrations in development. */
export function createFakeIntegrations() {
  return { identityProviders: createFakeIdentityProviders(), stores: createFakeStores() };
}
