import { createFakeForecastClient } from './fakeForecastClient.js';
import { createFakeIdentityProviders } from './fakeIdentityProviders.js';
import { createFakeStores } from './fakeStores.js';

/** The stand-ins that replace real integrations in development. */
export function createFakeIntegrations() {
  return {
    ...(!process.env.WEATHER_URL && { forecastClient: createFakeForecastClient() }),
    identityProviders: createFakeIdentityProviders(),
    stores: createFakeStores(),
  };
}
