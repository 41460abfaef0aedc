import { readFileSync } from 'node:fs';
import { getDatasetPath } from '../support/datasets.js';
import { postGpx } from '../support/gpxFiles.js';
import { createStubLinkFetcher } from '../support/stubLinkFetcher.js';
import { importRealRegion, VERMONT } from '../support/realRegions.js';
import { setUpTestServer } from '../support/testServer.js';

const readJson = (path) => JSON.parse(readFileSync(getDatasetPath(path)));
const linkCases = readJson('map-links.json');
const redirects = Object.assign({}, ...linkCases.map((linkCase) => linkCase.redirects));
const server = setUpTestServer({
  integrations: { linkFetcher: createStubLinkFetcher({ redirects }) },
});
let user;

beforeAll(async () => {
  await importRealRegion(server.context, VERMONT);
  user = await server.createUser();
});

test.each(readJson('gpx/expected.json'))(
  '$file can be saved if it has a line',
  async ({ file }) => {
    const { body } = await postGpx(user, readFileSync(getDatasetPath(`gpx/${file}`))).expect(200);

    await user.client
      .post('/routes')
      .send(body)
      .expect(body.geometry ? 201 : 400);
  },
);

// None of the names in these links is a place in Vermont.
test.each(linkCases)(
  '$id answers 200 only if all its stops have positions',
  async ({ url, expectedStops }) => {
    const isLocated = expectedStops?.every((stop) => 'lat' in stop);

    await user.client
      .post('/import/link')
      .send({ url })
      .expect(isLocated ? 200 : 422);
  },
);

test('routes a link that names two Vermont towns', async () => {
  const url =
    'https://www.google.com/maps/dir/Stowe,+VT+05672,+USA/Jeffersonville,+Vermont/@44.55,-72.8,11z';

  const { body } = await user.client.post('/import/link').send({ url }).expect(200);

  expect(body.distanceM).toBeCloseTo(28_000, -3);
});
