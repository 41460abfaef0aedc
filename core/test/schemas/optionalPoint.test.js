import { eventListQuerySchema } from '../../src/schemas/event.js';
import { placeQuerySchema } from '../../src/schemas/place.js';
import { roadListQuerySchema } from '../../src/schemas/road.js';

describe.each([
  ['events', eventListQuerySchema],
  ['places', placeQuerySchema],
  ['roads', roadListQuerySchema],
])('the query of %s', (_resource, schema) => {
  test('reads a point as numbers', () => {
    expect(schema.parse({ lat: '44.5', lon: '0' })).toMatchObject({ lat: 44.5, lon: 0 });
  });

  test('needs no point', () => {
    expect(schema.safeParse({}).success).toBe(true);
  });

  test.each(['lat', 'lon'])('rejects %s alone', (name) => {
    expect(() => schema.parse({ [name]: '44.5' })).toThrow('must be given together');
  });
});
