import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_S } from '@cavalcade/core/schemas/account';
import { addSeconds } from 'date-fns/addSeconds';
import {
  deleteMatchingEmailCode,
  incrementCodeAttempts,
  upsertEmailCode,
} from '../db/credentials.js';
import { upsertUser } from '../db/users.js';
import { HttpError } from '../errors.js';
import { computeSha256 } from '../hashing.js';
import { renderTemplate } from '../templates/renderTemplate.js';
import { consumeRateLimit, refundRateLimit } from './rateLimits.js';
import { completeSignIn } from './signIn.js';

const MAX_ATTEMPT_COUNT = 5;
const RESEND_LIMIT = { name: 'emailCode', maxCount: 5, windowS: 900 };
// Together with MAX_ATTEMPT_COUNT, this bounds the guesses at one address to 100 a day.
const DAILY_RESEND_LIMIT = { name: 'dailyEmailCode', maxCount: 20, windowS: 86_400 };

function generateCode() {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

function hashCode(email, code) {
  return { emailHash: computeSha256(email), codeHash: computeSha256(`${email}:${code}`) };
}

function mailCode(context, email, code) {
  const values = { code, lifetimeMinutes: EMAIL_CODE_LIFETIME_S / 60 };
  return context.integrations.mailer.sendMail({
    to: email,
    subject: `${code} is your Cavalcade code`,
    text: renderTemplate('signInCodeText.njk', values),
    html: renderTemplate('signInCodeHtml.njk', values),
  });
}

/** Mails a new code to `email`. The reply is the same whether or not an account exists. */
export async function sendEmailCode(context, email) {
  await consumeRateLimit(context, RESEND_LIMIT, email);
  await consumeRateLimit(context, DAILY_RESEND_LIMIT, email);

  const code = generateCode();
  try {
    await mailCode(context, email, code);
  } catch (error) {
    await refundRateLimit(context, RESEND_LIMIT, email);
    await refundRateLimit(context, DAILY_RESEND_LIMIT, email);
    throw error;
  }

  // Stored only once sent, because a refunded request must not grant new attempts.
  const expiresAt = addSeconds(context.getNow(), EMAIL_CODE_LIFETIME_S);
  await upsertEmailCode(context.database, { ...hashCode(email, code), expiresAt });
  return { expiresInS: EMAIL_CODE_LIFETIME_S };
}

function createRefusedCodeError(attemptCount) {
  const remainingCount = MAX_ATTEMPT_COUNT - attemptCount;
  if (remainingCount === 0) {
    return new HttpError(401, 'expiredCode', 'code is expired, used or out of attempts');
  }
  return new HttpError(401, 'invalidCode', 'code does not match', { count: remainingCount });
}

export async function signInWithEmailCode(context, input) {
  const { database } = context;
  const { email, code, timeZone } = input;
  const hashes = hashCode(email, code);

  // Counted outside the transaction, so that a refusal does not roll the attempt back.
  const attempt = await incrementCodeAttempts(database, hashes.emailHash, {
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    now: context.getNow(),
  });
  if (!attempt) throw createRefusedCodeError(MAX_ATTEMPT_COUNT);

  return database.runTransaction(async () => {
    const isMatch = await deleteMatchingEmailCode(database, hashes);
    if (!isMatch) throw createRefusedCodeError(attempt.attemptCount);
    const userId = await upsertUser(database, { email, authProvider: 'email', timeZone });
    return completeSignIn(context, userId, input);
  });
}
