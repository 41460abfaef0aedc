import { randomUUID } from 'node:crypto';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { ME_KEY } from '../../src/services/currentUser';
import { routeKeys } from '../../src/services/routeCache';
import { selectWrites } from '../../src/store/writes';
import { setUpFakeApi } from '../support/fakeApi';
import { killServices, startServices } from '../support/renderApp';

const route = { ...createDraft(), id: randomUUID(), title: 'Lake Road', version: 1 };
const server = setUpFakeApi();
let services;

beforeEach(async () => {
  ({ services } = await startServices({ server, isOnline: false }));
});

function signIn() {
  return services.session.signIn({ token: server.user.token, user: { id: server.user.id } });
}

describe('a guest who signs in', () => {
  test('leaves no cached route for the next person', async () => {
    services.queryClient.setQueryData(routeKeys.getDetail(route.id), route);
    await signIn();

    await services.session.signOut();

    expect(services.queryClient.getQueryData(routeKeys.getDetail(route.id))).toBeUndefined();
  });

  test('takes their unsent writes to the account', async () => {
    const write = { method: 'PATCH', path: '/drives/1/attendance', body: { rsvp: 'maybe' } };
    await services.writeQueue.sendWrite(write);

    await signIn();

    expect(selectWrites(services.store.getState())).toMatchObject([write]);
  });

  test('during a drive leaves nothing to resume for the next person', async () => {
    await services.guidance.start({ route });
    await signIn();

    await services.session.signOut();

    expect(await services.guidance.findSavedSession()).toBeNull();
  });

  test('during a drive can resume it after a kill', async () => {
    await services.guidance.start({ route });
    await signIn();
    killServices(services);

    ({ services } = await startServices({ server, isOnline: false }));
    await services.guidance.resume();

    expect(services.guidance.getRoute().id).toBe(route.id);
  });
});

test('signing out after a 401 during a drive keeps later accounts private', async () => {
  await signIn();
  await services.guidance.start({ route });
  await Promise.all([services.session.expireToken(server.user.token), services.session.signOut()]);

  await signIn();
  await services.session.signOut();

  expect(services.queryClient.getQueryData(ME_KEY)).toBeUndefined();
});
