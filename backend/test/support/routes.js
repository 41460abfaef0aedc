import { createDraft } from '@cavalcade/core/test/support/drafts';

/** Saves the test draft, with the fields of `overrides`, as a route of `owner`. */
export async function saveRoute(owner, overrides) {
  const input = { title: 'Lake Road', ...createDraft(), ...overrides };
  const { body } = await owner.client.post('/routes').send(input).expect(201);
  return body;
}
