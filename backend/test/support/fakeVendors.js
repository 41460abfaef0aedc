import { createFakeIdentityProviders } from '../../../dev/fakeIdentityProviders.js';
import { createFakeStores } from '../../../dev/fakeStores.js';

/** Makes a running test server accept what the app's fake billing and platform sign-in send. */
export function installFakeVendors(context) {
  context.integrations.identityProviders = createFakeIdentityProviders();
  context.integrations.stores = createFakeStores();
}
