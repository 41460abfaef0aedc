import { randomInt } from 'node:crypto';

async function openCodeStep({ app, page }) {
  const email = `sam${randomInt(100_000)}@example.com`;
  await app.launch();
  await app.pressControl('Continue with email');
  await page.getByLabel('Email address').fill(email);
  await app.pressControl('Send code');
  await page.getByLabel('Six-digit code').waitFor();
  return email;
}

async function openMe(app, user) {
  await app.launch(user);
  await app.openScreen('Home', { screen: 'Me' });
}

function createOrganizerScene(name, screenName) {
  return {
    name,
    async show({ app, seed }) {
      await app.launch(seed.users.organizer);
      await app.waitUntilIdle();
      await app.openScreen(screenName);
    },
  };
}

export default [
  { name: 'welcome', show: ({ app }) => app.launch() },
  { name: 'welcome-wide', viewports: ['1440'], show: ({ app }) => app.launch() },
  {
    name: 'welcome-expired',
    show: ({ app, seed }) => app.launch({ ...seed.users.driver, token: 'expired' }),
  },
  {
    name: 'email-invalid',
    async show({ app, page }) {
      await app.launch();
      await app.pressControl('Continue with email');
      await page.getByLabel('Email address').fill('sam@example');
      await app.pressControl('Send code');
    },
  },
  {
    name: 'email-code',
    async show({ app, page }) {
      await openCodeStep({ app, page });
      await page.getByLabel('Six-digit code').fill('4817');
    },
  },
  {
    name: 'email-code-wrong',
    async show({ app, page }) {
      await openCodeStep({ app, page });
      await page.getByLabel('Six-digit code').fill('000000');
    },
  },
  {
    name: 'display-name',
    async show({ app, page, server }) {
      const email = await openCodeStep({ app, page });
      await page.getByLabel('Six-digit code').fill(server.inbox.findLatestCode(email));
      await page.getByLabel('Your name').fill('Sam');
    },
  },
  { name: 'me', show: ({ app, seed }) => openMe(app, seed.users.organizer) },
  {
    name: 'me-new',
    async show({ app, server }) {
      await openMe(
        app,
        await server.createUser({ displayName: 'Maximiliane Featherstonehaugh-Okonkwo' }),
      );
    },
  },
  {
    name: 'me-guest',
    async show({ app, page, seed, server }) {
      const { shareToken } = seed.drives.planned;
      const { body: guest } = await server.client.post('/auth/guest').send({ shareToken });
      await app.launch();
      await page.evaluate((drive) => globalThis.cavalcade.services.session.addGuestDrive(drive), {
        ...guest,
        shareToken,
      });
      await app.pressControl('Me', 'tab');
    },
  },
  {
    name: 'me-sign-out-unsent',
    async show({ app, page, seed }) {
      await openMe(app, seed.users.driver);
      await app.waitUntilIdle();
      await app.failRequests();
      await page.evaluate(() =>
        globalThis.cavalcade.services.preferences.updatePreferences({ chimesOn: false }),
      );
      await app.pressControl('Sign out');
    },
  },
  createOrganizerScene('profile', 'Profile'),
  createOrganizerScene('credits', 'Credits'),
  createOrganizerScene('delete-account', 'DeleteAccount'),
  {
    name: 'privacy-policy',
    async show({ page, server }) {
      await page.goto(`${server.url}/privacy`);
    },
  },
  {
    name: 'sign-in-mail',
    async show({ page, server }) {
      await server.client
        .post('/auth/email/request')
        .send({ email: `sam${randomInt(100_000)}@example.com` });
      await page.setContent(server.inbox.messages.at(-1).html);
    },
  },
];
