import { createDraft, createLeg, createPoint, ORIGIN } from '@cavalcade/core/test/support/drafts';
import { millisecondsInHour } from 'date-fns/constants';
import { createForecastClient } from '../../src/integrations/forecastClient.js';
import { createDrive, joinAsGuest } from '../support/drives.js';
import { NULL_WEATHER, setUpOpenMeteo } from '../support/openMeteoStandIn.js';
import { setUpTestServer } from '../support/testServer.js';

const DEPARTURE_MS = (Math.floor(Date.now() / millisecondsInHour) + 24) * millisecondsInHour;
const WEATHER_KINDS = ['rain', 'ice', 'fog', 'crosswind'];
const LONG_STOPS = [createPoint(0, 0), createPoint(0, 200_000)];
const LONG_DRAFT = createDraft({ stops: LONG_STOPS, legs: [createLeg(LONG_STOPS)] });

const server = setUpTestServer();
const openMeteo = setUpOpenMeteo();
let subscriber;

function connectForecastClient(weatherUrl, options) {
  server.context.integrations.forecastClient = createForecastClient({ weatherUrl }, options);
}

function requestConditions(name, { user = subscriber, departureMs = DEPARTURE_MS, ...body } = {}) {
  const departsAt = new Date(departureMs).toISOString();
  const draft = body.routeId ? undefined : createDraft();
  return user.client.post(`/conditions/${name}`).send({ draft, departsAt, ...body });
}

beforeAll(async () => {
  subscriber = await server.createUser({ isSubscriber: true });
});

beforeEach(() => connectForecastClient(openMeteo.url));

describe('weather', () => {
  test('gives each stop the hour at which the car arrives', async () => {
    openMeteo.getWeather = ({ timeMs }) => ({
      temperature_2m: (timeMs - DEPARTURE_MS) / millisecondsInHour,
    });
    const { stops } = createDraft();
    const draft = createDraft({ stops: stops.with(1, { ...stops[1], dwellS: 7200 }) });

    const { body } = await requestConditions('weather', { draft });

    expect(body.stops.map((stop) => stop.hours[0].temperatureC)).toEqual([0, 0, 2]);
  });

  test('gives each hour the place where the car is', async () => {
    const frontLat = createPoint(0, 100_000).lat;
    openMeteo.getWeather = ({ point }) => ({ weather_code: point.lat > frontLat ? 63 : 3 });

    const { body } = await requestConditions('weather', { draft: LONG_DRAFT });

    expect(body.hours.map((hour) => hour.sky)).toEqual([
      'cloudy',
      'cloudy',
      'rain',
      'rain',
      'rain',
    ]);
  });

  test('reads an undocumented weather code as unknown', async () => {
    openMeteo.getWeather = () => ({ weather_code: 42 });

    const { body } = await requestConditions('weather');

    expect(body.hours[0]).toMatchObject({ sky: null, temperatureC: 15 });
  });

  test('is free for a guest of the drive', async () => {
    const drive = await createDrive(subscriber);
    const guest = await joinAsGuest(server, drive);

    const { body } = await requestConditions('weather', { user: guest, routeId: drive.routeId });

    expect(body).toMatchObject({ status: 'ready', source: 'Open-Meteo.com' });
  });

  test('is refused for the route of a stranger', async () => {
    const { routeId } = await createDrive(subscriber);

    const reply = await requestConditions('weather', { user: await server.createUser(), routeId });

    expect(reply.status).toBe(404);
  });

  test.each([
    ['no route', { draft: undefined }, 400],
    ['a malformed time', { departsAt: 'tomorrow' }, 400],
    ['a draft without legs', { draft: { stops: LONG_STOPS, legs: [] } }, 422],
  ])('is refused with %s', async (_description, body, expectedStatus) => {
    expect((await requestConditions('weather', body)).status).toBe(expectedStatus);
  });

  test('is not available yet beyond the forecast range', async () => {
    const departureMs = DEPARTURE_MS + 20 * 24 * millisecondsInHour;

    expect((await requestConditions('weather', { departureMs })).body).toEqual({
      status: 'notYet',
    });
  });

  test('has the status notConfigured without WEATHER_URL', async () => {
    connectForecastClient(undefined);

    expect((await requestConditions('weather')).body).toEqual({ status: 'notConfigured' });
  });
});

describe('flags', () => {
  test('mark a west wind on the northbound part only', async () => {
    openMeteo.getWeather = () => ({ wind_gusts_10m: 14 });

    const { body } = await requestConditions('flags');

    expect(body.flags.filter((flag) => flag.kind === 'crosswind')).toMatchObject([
      { startM: 0, endM: expect.closeTo(4000, -3), gustMps: 14 },
    ]);
  });

  test('need a subscription', async () => {
    expect((await requestConditions('flags', { user: await server.createUser() })).status).toBe(
      402,
    );
  });
});

describe.each([
  ['never answers', 'failed', { sendReply: () => {} }, { timeoutMs: 50 }],
  [
    'refuses',
    'failed',
    { sendReply: (response) => response.status(400).json({ error: true }) },
    {},
  ],
  ['truncates its reply', 'failed', { sendReply: (response) => response.send('[{"hourly":') }, {}],
  ['omits a place', 'failed', { sendReply: (response, body) => response.json(body.slice(1)) }, {}],
  ['sends only nulls', 'noData', { getWeather: () => NULL_WEATHER }, {}],
])('a forecast server that %s', (_description, expectedStatus, behavior, clientOptions) => {
  beforeEach(() => {
    Object.assign(openMeteo, behavior);
    connectForecastClient(openMeteo.url, clientOptions);
  });

  test('leaves the weather unknown', async () => {
    expect((await requestConditions('weather')).body).toEqual({ status: expectedStatus });
  });

  test('leaves only low sun known', async () => {
    expect((await requestConditions('flags')).body.unknownKinds).toEqual(WEATHER_KINDS);
  });
});

describe('the forecast client', () => {
  test('requests the places of a long route in batches', async () => {
    await requestConditions('weather', { draft: LONG_DRAFT });

    expect(openMeteo.requests).toHaveLength(2);
  });

  test('shares one request between simultaneous callers', async () => {
    await Promise.all([requestConditions('weather'), requestConditions('flags')]);

    expect(openMeteo.requests).toHaveLength(1);
  });

  test('answers another departure time from its cache', async () => {
    await requestConditions('weather');

    await requestConditions('weather', { departureMs: DEPARTURE_MS + 48 * millisecondsInHour });

    expect(openMeteo.requests).toHaveLength(1);
  });

  test('does not cache a failure', async () => {
    const { sendReply } = openMeteo;
    openMeteo.sendReply = (response) => response.sendStatus(503);
    await requestConditions('weather');
    openMeteo.sendReply = sendReply;

    expect((await requestConditions('weather')).body.status).toBe('ready');
  });

  test('reads the bare object that one place returns', async () => {
    const [forecast] = await server.context.integrations.forecastClient.getForecasts([ORIGIN]);

    expect(forecast.temperatureC[0]).toBe(15);
  });
});
