import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps each `{ to, subject, text, html }` it receives. */
export async function startSmtpInbox({ onMessage } = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream);
      const message = { to: session.envelope.rcptTo[0].address, subject, text, html };
      messages.push(message);
      onMessage?.(message);
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function findLatestCode(email) {
    return messages.findLast((message) => message.to === email)?.subject.match(/\d{6}/)[0];
  }

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    findLatestCode,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
