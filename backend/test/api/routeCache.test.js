import { randomUUID } from 'node:crypto';
import { expandBounds, getBounds } from '@cavalcade/core/geometry/bounds';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { saveRoute } from '../support/routes.js';
import { addSampleCoverage } from '../support/sampleConditions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

test('a new route with the id of a deleted one has its own content', async () => {
  const id = randomUUID();
  await saveRoute(owner, { id, title: 'Deleted' });
  await owner.client.delete(`/routes/${id}`).expect(204);

  const route = await saveRoute(owner, { id, title: 'New' });

  expect(route).toMatchObject({ id, version: 1, title: 'New' });
});

test('a route that was read before a coverage import shows the new coverage', async () => {
  const { id, stops } = await saveRoute(owner);
  const bounds = expandBounds(getBounds(stops), 5000);
  const holeCenter = createPoint(0, 2000);
  await addSampleCoverage(server.context, { bounds, holeCenter, holeRadiusM: 1000 });

  const { body: route } = await owner.client.get(`/routes/${id}`).expect(200);

  expect(route.coverageGaps).toHaveLength(1);
});
