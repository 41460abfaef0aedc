import { readFileSync } from 'node:fs';
import { readLink } from '../../src/importers/links/readLink.js';
import { getDatasetPath } from '../support/datasets.js';
import { createStubLinkFetcher } from '../support/stubLinkFetcher.js';

const COORDINATE_DIGIT_COUNT = 5;
const cases = JSON.parse(readFileSync(getDatasetPath('map-links.json')));

function createExpectedStop({ name, lat, lon }, isShapingPoint) {
  return {
    name,
    lat: lat && expect.closeTo(lat, COORDINATE_DIGIT_COUNT),
    lon: lon && expect.closeTo(lon, COORDINATE_DIGIT_COUNT),
    isShapingPoint: isShapingPoint || undefined,
  };
}

test.each(cases.filter((testCase) => testCase.expectedStops))(
  'reads the stops of $id',
  async ({ url, redirects, expectedStops, viaIndexes = [] }) => {
    const link = await readLink(createStubLinkFetcher({ redirects }), url);

    expect(link.stops).toEqual(
      expectedStops.map((stop, index) => createExpectedStop(stop, viaIndexes.includes(index))),
    );
  },
);

test.each(cases.filter((testCase) => testCase.expectedError))(
  'rejects $id',
  async ({ url, redirects }) => {
    const reading = readLink(createStubLinkFetcher({ redirects }), url);

    await expect(reading).rejects.toThrow("This link couldn't be read");
  },
);

test.each(cases)('requests only the short links of $id', async ({ url, redirects }) => {
  const linkFetcher = createStubLinkFetcher({ redirects });
  const shortLinks = redirects ? [url, ...Object.keys(redirects)] : [];

  await Promise.allSettled([readLink(linkFetcher, url)]);

  expect(shortLinks).toEqual(expect.arrayContaining(linkFetcher.requests));
});
