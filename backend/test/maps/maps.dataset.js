import { nameLocations, resolvePlace, searchPlaces } from '../../src/services/places.js';
import { importRealRegion, VERMONT } from '../support/realRegions.js';
import { setUpTestServer } from '../support/testServer.js';
import { readSurface } from './readSurface.js';

const STOWE = { lat: 44.4654, lon: -72.6874 };

const server = setUpTestServer();
beforeAll(async () => {
  await importRealRegion(server.context, VERMONT);
  await importRealRegion(server.context, 'malta');
});

test.each([
  ['sto', { name: 'Stowe', kind: 'town' }],
  ['Jefersonvile', { name: 'Jeffersonville', kind: 'town' }],
  ['morisv', { name: 'Morrisville', kind: 'town' }],
  ['st johnsbury', { name: 'Saint Johnsbury', kind: 'town' }],
  ['main st morrisville', { name: 'Main Street', detail: 'Morrisville, VT' }],
  ['Smugglers’ Notch', { kind: 'pass' }],
  ['mt mansfield', { name: 'Mount Mansfield', kind: 'peak' }],
  ['ben and jerrys', { detail: 'Waterbury, VT' }],
  ['coffee', { name: 'Black Cap Coffee' }],
  ['hamrun', { name: 'Ħamrun', kind: 'town' }],
])('finds "%s" from Stowe', async (q, expected) => {
  const [place] = await searchPlaces(server.context, { q, ...STOWE });

  expect(place).toMatchObject(expected);
});

test.each([
  ['Stowe, VT 05672, USA', 'Stowe'],
  ['Valletta, Malta', 'Valletta'],
  ['Cambridge, MA', undefined],
  ['Boston', undefined],
])('resolves "%s" to %s', async (q, expected) => {
  const place = await resolvePlace(server.context, { q });

  expect(place?.name).toBe(expected);
});

test('names the top of a pass after it', async () => {
  const names = await nameLocations(server.context, [{ lat: 44.5556, lon: -72.7957 }]);

  expect(names).toEqual(["Smuggler's Notch"]);
});

test.each([
  ['Mdina', 'land', { lat: 35.886, lon: 14.403 }],
  ['Gozo', 'land', { lat: 36.044, lon: 14.24 }],
  ['the Comino channel', 'sea', { lat: 35.998, lon: 14.33 }],
  ['Lake Elmore', 'water', { lat: 44.535, lon: -72.527 }],
  ['the slope of Mount Mansfield', 'woods', { lat: 44.53, lon: -72.835 }],
])('draws %s as %s', async (_description, expected, point) => {
  expect(await readSurface(server.context, point)).toBe(expected);
});
