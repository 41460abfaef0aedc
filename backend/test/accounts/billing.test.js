import { PRODUCT_IDS } from '@cavalcade/core/schemas/billing';
import { addDays } from 'date-fns/addDays';
import { setUpTestServer } from '../support/testServer.js';
import { APPLE_STATUS } from '../support/vendors/appStoreStandIn.js';
import { generateCertificateChain } from '../support/vendors/keys.js';
import { setUpVendorServer } from '../support/vendors/vendorServer.js';

const YESTERDAY = addDays(new Date(), -1);
const NEXT_WEEK = addDays(new Date(), 7);
const NEXT_YEAR = addDays(new Date(), 365);

// The same lifecycle states, as each store reports them.
const STATES = {
  apple: {
    cancelled: { willRenew: false },
    gracePeriod: { status: APPLE_STATUS.gracePeriod, expiresAt: YESTERDAY, graceEndsAt: NEXT_WEEK },
    onHold: { status: APPLE_STATUS.billingRetry },
    expired: { status: APPLE_STATUS.expired, expiresAt: YESTERDAY },
    refunded: { status: APPLE_STATUS.revoked },
  },
  google: {
    cancelled: { status: 'CANCELED', willRenew: false },
    gracePeriod: { status: 'IN_GRACE_PERIOD' },
    onHold: { status: 'ON_HOLD' },
    expired: { status: 'EXPIRED', expiresAt: YESTERDAY },
    refunded: { status: 'EXPIRED' },
  },
};

const vendors = setUpVendorServer();
const server = setUpTestServer({
  integrations: vendors.integrations,
  settings: { LOG_LEVEL: 'silent' },
});
let buyer;

beforeEach(async () => {
  buyer = await server.createUser();
});

function addSubscription(store, fields) {
  return vendors[store].addSubscription({ accountId: buyer.id, expiresAt: NEXT_WEEK, ...fields });
}

async function submitReceipt(store, subscription, user = buyer) {
  const receipt = await vendors[store].createReceipt(subscription);
  return user.client.post('/billing/receipts').send({ store, receipt });
}

async function sendNotification(store, subscription) {
  const notification = await vendors[store].createNotification(subscription);
  await server.client.post(`/billing/notifications/${store}`).send(notification).expect(204);
}

async function fetchBuyer() {
  return (await buyer.client.get('/me')).body;
}

describe.each(['apple', 'google'])('%s subscriptions', (store) => {
  test('a valid receipt makes its buyer a subscriber', async () => {
    const response = await submitReceipt(store, addSubscription(store));

    expect(response.body).toMatchObject({
      isSubscriber: true,
      subscriptionExpiresAt: NEXT_WEEK.toISOString(),
    });
  });

  test('the same account may resubmit its receipt', async () => {
    const subscription = addSubscription(store);
    await submitReceipt(store, subscription);

    const response = await submitReceipt(store, subscription);

    expect(response.body.isSubscriber).toBe(true);
  });

  test.each([
    ['an expired receipt', STATES[store].expired, 'subscriptionExpired'],
    ['a receipt for another app', { appId: 'app.other.mobile' }, 'invalidReceipt'],
    ['a receipt for another product', { productId: 'other_product' }, 'invalidReceipt'],
  ])('refuses %s', async (_description, fields, expectedCode) => {
    const response = await submitReceipt(store, addSubscription(store, fields));

    expect(response.body.error.code).toBe(expectedCode);
    expect(await fetchBuyer()).toMatchObject({ isSubscriber: false });
  });

  test('refuses a receipt bought for another account', async () => {
    const otherUser = await server.createUser();

    const response = await submitReceipt(store, addSubscription(store), otherUser);

    expect(response.body.error.code).toBe('receiptOfAnotherAccount');
    expect((await otherUser.client.get('/me')).body.isSubscriber).toBe(false);
  });

  test('a purchase that names no account goes to one of its concurrent claimants', async () => {
    const subscription = addSubscription(store, { accountId: undefined });
    const users = [buyer, await server.createUser(), await server.createUser()];

    const responses = await Promise.all(
      users.map((user) => submitReceipt(store, subscription, user)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
  });

  test('a new account can restore the purchase of a deleted one', async () => {
    const subscription = addSubscription(store);
    await submitReceipt(store, subscription);
    await buyer.client.delete('/me').expect(204);

    const response = await submitReceipt(store, subscription, await server.createUser());

    expect(response.body.isSubscriber).toBe(true);
  });

  test('a notification delivers a purchase whose receipt never arrived', async () => {
    await sendNotification(store, addSubscription(store));

    expect(await fetchBuyer()).toMatchObject({ isSubscriber: true });
  });

  test('a renewal extends the subscription', async () => {
    const subscription = addSubscription(store);
    await submitReceipt(store, subscription);

    await sendNotification(store, Object.assign(subscription, { expiresAt: NEXT_YEAR }));

    expect(await fetchBuyer()).toMatchObject({ subscriptionExpiresAt: NEXT_YEAR.toISOString() });
  });

  test.each([
    ['cancelled', true],
    ['gracePeriod', true],
    ['onHold', false],
    ['expired', false],
    ['refunded', false],
  ])('after a change to %s, isSubscriber is %s', async (state, isSubscriber) => {
    const subscription = addSubscription(store);
    await submitReceipt(store, subscription);

    await sendNotification(store, Object.assign(subscription, STATES[store][state]));

    expect(await fetchBuyer()).toMatchObject({ isSubscriber });
  });

  test('a receipt from before a refund does not restore access', async () => {
    const subscription = addSubscription(store);
    const receipt = await vendors[store].createReceipt(subscription);
    Object.assign(subscription, STATES[store].refunded);

    const response = await buyer.client.post('/billing/receipts').send({ store, receipt });

    expect(response.body.error.code).toBe('subscriptionExpired');
  });

  test('access ends at the expiry without any notification', async () => {
    await submitReceipt(store, addSubscription(store));

    server.clock.setNow(addDays(NEXT_WEEK, 1));

    expect(await fetchBuyer()).toMatchObject({ isSubscriber: false });
  });

  test('reports that a cancelled subscription will not renew', async () => {
    await submitReceipt(store, addSubscription(store, STATES[store].cancelled));

    const response = await buyer.client.get('/billing');

    expect(response.body.subscription).toMatchObject({
      store,
      productId: PRODUCT_IDS.yearly,
      willRenew: false,
    });
  });

  test('answers 503 during a store outage', async () => {
    vendors.isDown = true;

    const response = await submitReceipt(store, addSubscription(store));

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'storeUnavailable' } } });
  });
});

describe('App Store signatures', () => {
  const untrustedChain = generateCertificateChain();

  test.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    'refuses a forged receipt that claims the %s environment',
    async (environment) => {
      const subscription = addSubscription('apple', { environment });
      const receipt = await vendors.apple.createReceipt(subscription, untrustedChain);

      const response = await buyer.client
        .post('/billing/receipts')
        .send({ store: 'apple', receipt });

      expect(response.body.error.code).toBe('invalidReceipt');
    },
  );

  test('refuses a forged notification', async () => {
    const notification = await vendors.apple.createNotification(
      addSubscription('apple'),
      untrustedChain,
    );

    const response = await server.client.post('/billing/notifications/apple').send(notification);

    expect(response.body.error.code).toBe('invalidReceipt');
  });

  test('accepts the sandbox purchase of an app reviewer', async () => {
    const response = await submitReceipt(
      'apple',
      addSubscription('apple', { environment: 'Sandbox' }),
    );

    expect(response.body.isSubscriber).toBe(true);
  });
});

describe('Google Play purchases', () => {
  test('refuses a forged purchase token', async () => {
    const input = { store: 'google', receipt: 'invented-token' };

    const response = await buyer.client.post('/billing/receipts').send(input);

    expect(response.body.error.code).toBe('invalidReceipt');
  });

  test.each([
    ['ACTIVE', true],
    ['PENDING', false],
  ])('a purchase in state %s is acknowledged: %s', async (status, expected) => {
    const subscription = addSubscription('google', { status });

    await submitReceipt('google', subscription);

    expect(subscription.isAcknowledged).toBe(expected);
  });

  test.each([
    ['PENDING', NEXT_YEAR],
    ['ACTIVE', NEXT_WEEK],
  ])(
    'a plan change in state %s retires the earlier purchase only if paid',
    async (status, expectedExpiry) => {
      const earlierPurchase = addSubscription('google', { expiresAt: NEXT_YEAR });
      await submitReceipt('google', earlierPurchase);

      await submitReceipt(
        'google',
        addSubscription('google', { status, replacedId: earlierPurchase.id }),
      );

      expect(await fetchBuyer()).toMatchObject({
        subscriptionExpiresAt: expectedExpiry.toISOString(),
      });
    },
  );
});
