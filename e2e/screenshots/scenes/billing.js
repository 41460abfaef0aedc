/** `changeBilling` runs in the page and receives its fake `Billing`. */
function createPaywallScene(name, { changeBilling, controlName }) {
  return {
    name,
    async show({ app, page, seed }) {
      await app.launch(seed.users.driver);
      const billing = await page.evaluateHandle(() => globalThis.cavalcade.services.billing);
      await billing.evaluate(changeBilling);
      await app.openScreen('Paywall');
      if (controlName) await app.pressControl(controlName);
    },
  };
}

export default [
  {
    name: 'paywall',
    async show({ app, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('Paywall');
    },
  },
  {
    name: 'paywall-quota',
    async show({ app, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('Paywall', { feature: 'aiPlans' });
      await app.pressControl('Monthly, $5.99 / mo', 'radio');
    },
  },
  createPaywallScene('paywall-pending', {
    changeBilling: (billing) =>
      Object.assign(billing, { purchase: async () => ({ status: 'pending' }) }),
    controlName: 'Start free trial',
  }),
  createPaywallScene('paywall-cancelled', {
    changeBilling: (billing) =>
      Object.assign(billing, { purchase: async () => ({ status: 'cancelled' }) }),
    controlName: 'Start free trial',
  }),
  createPaywallScene('paywall-failed', {
    changeBilling: (billing) =>
      Object.assign(billing, { purchase: () => Promise.reject({ code: 'purchaseFailed' }) }),
    controlName: 'Start free trial',
  }),
  createPaywallScene('paywall-unavailable', {
    changeBilling: (billing) => Object.assign(billing, { getOffers: async () => [] }),
  }),
  createPaywallScene('paywall-web', {
    changeBilling: (billing) => Object.assign(billing, { store: null }),
  }),
  {
    name: 'paywall-signed-out',
    async show({ app }) {
      await app.launch();
      await app.openScreen('Paywall', { feature: 'offline' });
    },
  },
  {
    name: 'subscription-free',
    async show({ app, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('Subscription');
    },
  },
  {
    name: 'subscription-purchased',
    async show({ app, server }) {
      await app.launch(await server.createUser());
      await app.openScreen('Subscription');
      await app.pressControl('Get Cavalcade Plus');
      await app.pressControl('Start free trial');
    },
  },
];
