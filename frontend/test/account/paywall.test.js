import { PRODUCT_IDS } from '@cavalcade/core/schemas/billing';
import { screen, waitFor } from '@testing-library/react-native';
import { createBilling as createWebBilling } from '../../src/services/billing/billing.web';
import { pressControl } from '../support/controls';
import { createFakeBilling, createFakePurchase, FAKE_OFFERS } from '../support/fakeBilling';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpRealServer();
let user;

beforeAll(() => server.callBackend('test/support/fakeVendors.js', 'installFakeVendors'));

beforeEach(async () => {
  user = await server.createUser();
});

function renderPaywall(billing) {
  return renderApp({ server, user, screenName: 'Paywall', deviceServices: { billing } });
}

async function buyWithoutSignal(billing) {
  const app = await renderPaywall(billing);
  await screen.findByText('7 days free');
  app.network.isOnline = false;
  await pressControl('Start free trial');
  await screen.findByText(/couldn’t confirm it yet/);
  return app;
}

test('states the price that follows the trial in the words of the store', async () => {
  await renderPaywall(createFakeBilling({ offers: [{ ...FAKE_OFFERS[0], price: 'AED 149.99' }] }));

  expect(
    await screen.findByText('Then AED 149.99 a year. Renews until you cancel.'),
  ).toBeOnTheScreen();
});

test('promises no trial to someone who has used it', async () => {
  await renderPaywall(createFakeBilling({ offers: [{ ...FAKE_OFFERS[0], trial: null }] }));

  await screen.findByText('$39.99 / yr');

  expect(screen.queryByText(/free trial|days free/)).toBeNull();
});

test('returns to the previous screen with the chosen plan after a purchase', async () => {
  await renderApp({ server, user, screenName: 'Subscription' });
  await pressControl('Get Cavalcade Plus');

  await pressControl(/Monthly/, 'radio');
  await pressControl('Subscribe');

  expect(await screen.findByText(/Monthly · renews/)).toBeOnTheScreen();
});

test.each([
  ['pending', /waiting for approval or payment/],
  ['cancelled', /You weren’t charged/],
])('explains a %s purchase', async (status, expectedText) => {
  await renderPaywall(createFakeBilling({ status }));

  await pressControl('Start free trial');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('explains a failed purchase', async () => {
  await renderPaywall({
    ...createFakeBilling(),
    purchase: () => Promise.reject({ code: 'purchaseFailed' }),
  });

  await pressControl('Start free trial');

  expect(await screen.findByText(/couldn’t complete the purchase/)).toBeOnTheScreen();
});

test('cannot start a purchase when the store has no offers', async () => {
  await renderPaywall(createFakeBilling({ offers: [] }));

  await screen.findByText('Plans aren’t available');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('points to the phone on the web', async () => {
  await renderPaywall(createWebBilling());

  expect(await screen.findByText('Subscribe on your phone')).toBeOnTheScreen();
});

test('delivers an interrupted purchase at the next launch', async () => {
  const billing = createFakeBilling();
  const { killApp } = await buyWithoutSignal(billing);
  killApp();

  await renderApp({ server, deviceServices: { billing } });

  await waitFor(async () => expect(await billing.getUnfinishedPurchases()).toEqual([]));
  expect(await user.client.get('/me')).toMatchObject({ isSubscriber: true });
});

describe('Restore', () => {
  test('unlocks an earlier purchase', async () => {
    await renderPaywall(
      createFakeBilling({ purchases: [createFakePurchase(PRODUCT_IDS.yearly, user.id)] }),
    );

    await pressControl('Restore');

    expect(await screen.findByText(/You have Cavalcade Plus/)).toBeOnTheScreen();
  });

  test('says when there is no purchase', async () => {
    await renderPaywall(createFakeBilling());

    await pressControl('Restore');

    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
  });

  test('says when the purchase belongs to another account', async () => {
    const buyer = await server.createUser();
    await renderPaywall(
      createFakeBilling({ purchases: [createFakePurchase(PRODUCT_IDS.yearly, buyer.id)] }),
    );

    await pressControl('Restore');

    expect(await screen.findByText(/belongs to another Cavalcade account/)).toBeOnTheScreen();
  });
});
