import { createForecastClient } from './forecastClient.js';
import { createIdentityProviders } from './identityProviders.js';
import { createLinkFetcher } from './linkFetcher.js';
import { createMailer } from './mailer.js';
import { createStores } from './stores.js';

/** The real implementation of everything that the server reaches outside itself. */
export function createIntegrations(config) {
  return {
    clock: { getNow: () => new Date() },
    forecastClient: createForecastClient(config),
    identityProviders: createIdentityProviders(config),
    linkFetcher: createLinkFetcher(config),
    mailer: createMailer(config),
    stores: createStores(config),
  };
}
