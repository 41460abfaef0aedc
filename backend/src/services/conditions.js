import { findFlags } from '@cavalcade/core/conditions/flags';
import { EMPTY_FORECAST, getForecastStatus } from '@cavalcade/core/conditions/forecast';
import { listRouteHours, listStopWeather } from '@cavalcade/core/conditions/hourlyWeather';
import { createTrip } from '@cavalcade/core/conditions/trip';
import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { requireSubscriber } from './entitlements.js';
import { getRoute } from './routes.js';

/** The unsaved `draft`, or the saved route with `routeId` if `actor` may read it. */
export async function resolveRoute(context, actor, { routeId, routeVersion, draft }) {
  return draft ? assembleDraft(draft) : getRoute(context, actor, routeId, routeVersion);
}

/** `{ status, source, forecasts }`. A forecast that cannot be read is empty instead of an error. */
async function loadForecasts(context, { forecastPoints, departureMs }) {
  const { forecastClient } = context.integrations;
  const unknown = { source: null, forecasts: forecastPoints.map(() => EMPTY_FORECAST) };
  if (!forecastClient) return { ...unknown, status: 'notConfigured' };
  try {
    const forecasts = await forecastClient.getForecasts(forecastPoints);
    const status = getForecastStatus(forecasts, departureMs);
    return { status, source: forecastClient.source, forecasts };
  } catch (error) {
    context.logger.warn({ error }, 'The forecast request failed');
    return { ...unknown, status: 'failed' };
  }
}

async function loadTrip(context, actor, request) {
  return createTrip(await resolveRoute(context, actor, request), Date.parse(request.departsAt));
}

export async function getWeather(context, actor, request) {
  const trip = await loadTrip(context, actor, request);
  const { status, source, forecasts } = await loadForecasts(context, trip);
  if (status !== 'ready') return { status };
  const hours = listRouteHours(trip, forecasts);
  return { status, source, hours, stops: listStopWeather(trip, forecasts) };
}

/** Low sun needs no forecast, so there can be flags even when the forecast has failed. */
export async function getFlags(context, actor, request) {
  await requireSubscriber(context, actor.userId);
  const trip = await loadTrip(context, actor, request);
  const { forecasts } = await loadForecasts(context, trip);
  return findFlags(trip, forecasts);
}
