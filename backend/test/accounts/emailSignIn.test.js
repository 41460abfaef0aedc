import { signInReplySchema } from '@cavalcade/core/schemas/account';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { jest } from '@jest/globals';
import { HttpError } from '../../src/errors.js';
import { createMailer } from '../../src/integrations/mailer.js';
import { deleteExpiredCredentials } from '../../src/services/credentialCleanup.js';
import { createDrive, joinAsGuest } from '../support/drives.js';
import { createEmailAddress, requestEmailCode, signInByEmail } from '../support/signIn.js';
import { startSmtpInbox } from '../support/smtpInbox.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });
let email;

beforeEach(() => {
  email = createEmailAddress();
});

function verifyCode(code) {
  return server.client.post('/auth/email/verify').send({ email, code });
}

function submitWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(wrongCode)));
}

describe('requesting a code', () => {
  test('puts the six-digit code in every part of the mail', async () => {
    const code = await requestEmailCode(server, email);

    const textWithCode = expect.stringContaining(code);
    expect(server.inbox.messages.at(-1)).toEqual({
      to: email,
      subject: textWithCode,
      text: textWithCode,
      html: textWithCode,
    });
  });

  test('refuses a sixth code for one address within 15 minutes', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestEmailCode(server, email)));

    const response = await server.client.post('/auth/email/request').send({ email });

    expect(response.status).toBe(429);
  });

  test.each([
    'mara',
    'mara@localhost',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b',
    7,
  ])('refuses the address %j', async (address) => {
    const response = await server.client.post('/auth/email/request').send({ email: address });

    expect(response.body.error).toMatchObject({
      code: 'invalidRequest',
      details: { field: 'email' },
    });
  });

  test('reports an unreachable SMTP server as unavailable', async () => {
    const stoppedInbox = await startSmtpInbox();
    await stoppedInbox.close();
    const mailer = createMailer({ smtpUrl: stoppedInbox.url, mailFrom: 'hello@cavalcade.test' });

    const sending = mailer.sendMail({ to: email, subject: 'Code', text: '123456' });

    await expect(sending).rejects.toMatchObject({ status: 503, code: 'mailUnavailable' });
  });
});

describe('a mail that could not be sent', () => {
  async function requestCodesDuringOutage(requestCount) {
    const sendMail = jest
      .spyOn(server.context.integrations.mailer, 'sendMail')
      .mockRejectedValue(new HttpError(503, 'mailUnavailable', 'The SMTP server is down'));
    for (let count = 0; count < requestCount; count++) {
      await server.client.post('/auth/email/request').send({ email });
    }
    sendMail.mockRestore();
  }

  test('counts toward neither limit of the address', async () => {
    await requestCodesDuringOutage(20);

    const response = await server.client.post('/auth/email/request').send({ email });

    expect(response.status).toBe(200);
  });

  test('leaves the earlier code valid', async () => {
    const code = await requestEmailCode(server, email);

    await requestCodesDuringOutage(1);

    expect((await verifyCode(code)).status).toBe(200);
  });
});

describe('verifying a code', () => {
  test('creates a free account with private defaults', async () => {
    const code = await requestEmailCode(server, email);

    const response = await verifyCode(code);

    expect(signInReplySchema.parse(response.body).user).toMatchObject({
      email,
      displayName: '',
      authProvider: 'email',
      isSubscriber: false,
      isSharingByDefault: false,
      isNameVisibleByDefault: false,
    });
  });

  test('accepts an address typed in capitals between spaces', async () => {
    const code = await requestEmailCode(server, email);

    const input = { email: ` ${email.toUpperCase()} `, code };
    const response = await server.client.post('/auth/email/verify').send(input);

    expect(response.body.user.email).toBe(email);
  });

  test('accepts a code pasted with spaces', async () => {
    const code = await requestEmailCode(server, email);

    const response = await verifyCode(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  test('accepts a code only once', async () => {
    const code = await requestEmailCode(server, email);

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    { ageS: 590, expectedStatus: 200 },
    { ageS: 601, expectedStatus: 401 },
  ])('answers $expectedStatus to a code that is $ageS s old', async ({ ageS, expectedStatus }) => {
    const code = await requestEmailCode(server, email);
    server.clock.advanceBy(ageS * 1000);

    const response = await verifyCode(code);

    expect(response.status).toBe(expectedStatus);
  });

  test.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 401 },
  ])(
    'answers $expectedStatus after $wrongCount wrong codes',
    async ({ wrongCount, expectedStatus }) => {
      const code = await requestEmailCode(server, email);
      await submitWrongCodes(code, wrongCount);

      const response = await verifyCode(code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('refuses the code of another address', async () => {
    const otherCode = await requestEmailCode(server, createEmailAddress());

    const response = await verifyCode(otherCode);

    expect(response.status).toBe(401);
  });

  test('signs in a device whose time zone is unknown', async () => {
    const { user } = await signInByEmail(server, email, { timeZone: 'Etc/Unknown' });

    expect(user.timeZone).toBe('UTC');
  });

  test('keeps the drives of a guest who signs in', async () => {
    const drive = await createDrive(await server.createUser());
    const guest = await joinAsGuest(server, drive, { rsvp: 'going' });

    const { client } = await signInByEmail(server, email, { guestTokens: [guest.token] });

    const response = await client.get('/drives?period=upcoming');
    expect(response.body.items).toMatchObject([{ id: drive.id }]);
  });

  test('shows a route saved on one device on a second after sign-in', async () => {
    const firstDevice = await signInByEmail(server, email);
    await firstDevice.client.post('/routes').send({ title: 'Notch Run', ...createDraft() });

    const secondDevice = await signInByEmail(server, email);

    const response = await secondDevice.client.get('/routes');
    expect(response.body.items).toMatchObject([{ title: 'Notch Run' }]);
  });
});

test('signing out ends only the session of that device', async () => {
  const phone = await server.createUser({ email });
  const laptop = await signInByEmail(server, email);

  await phone.client.post('/auth/sign-out').expect(204);

  const responses = await Promise.all([phone.client.get('/me'), laptop.client.get('/me')]);
  expect(responses.map(({ status }) => status)).toEqual([401, 200]);
});

test('the cleanup job deletes expired codes', async () => {
  await requestEmailCode(server, email);
  server.clock.advanceBy(3_600_000);

  await deleteExpiredCredentials(server.context);

  expect(await server.context.database.queryRows('SELECT 1 FROM email_codes')).toEqual([]);
});
