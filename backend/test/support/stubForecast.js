import { EMPTY_FORECAST } from '@cavalcade/core/conditions/forecast';
import { createForecast } from '@cavalcade/core/test/support/forecasts';
import { millisecondsInHour } from 'date-fns/constants';

function installForecast(context, getForecast) {
  const getForecasts = (points) => Promise.all(points.map(getForecast));
  context.integrations.forecastClient = { source: 'Test forecast', getForecasts };
}

/** Makes a running test server forecast fair weather, with fog until `fogEndMs`. */
export function installFogForecast(context, fogEndMs) {
  const range = {
    startMs: (Math.floor(Date.now() / millisecondsInHour) - 12) * millisecondsInHour,
    hourCount: 96,
  };
  installForecast(context, () =>
    createForecast(range, (timeMs) => (timeMs < fogEndMs ? { visibilityM: 200 } : {})),
  );
}

/** Makes the forecast of a running test server 'stalled', 'failing' or 'empty'. */
export function installFaultyForecast(context, fault) {
  const faults = {
    stalled: () => new Promise(() => {}),
    failing: () => Promise.reject(new Error('connect ECONNREFUSED')),
    empty: () => EMPTY_FORECAST,
  };
  installForecast(context, faults[fault]);
}
