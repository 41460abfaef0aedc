import { InputError } from '@cavalcade/core/errors';
import { createTransport } from 'nodemailer';
import { HttpError } from '../errors.js';

const TIMEOUT_MS = 8000;

function convertSendError(error) {
  if (error.command === 'RCPT TO' && error.responseCode >= 500) {
    return new InputError('emailRejected', 'The SMTP server rejected the recipient address');
  }
  // The error's own message can quote the recipient, which must stay out of the log.
  return new HttpError(503, 'mailUnavailable', `Sending through SMTP_URL failed: ${error.code}`);
}

export function createMailer(config) {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  async function sendMail({ to, subject, text, html }) {
    try {
      await transport.sendMail({ from: config.mailFrom, to, subject, text, html });
    } catch (error) {
      throw convertSendError(error);
    }
  }

  return { sendMail };
}
