import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './errors.js';
import { toCamelCase } from './naming.js';

const DEFAULT_WORKER_COUNT = Math.min(4, Math.max(1, availableParallelism() - 1));
const DEFAULT_APP_ID = 'app.cavalcade.mobile';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

/** Schema of the path of a file that `parseContent` reads without throwing. */
function createFileSchema(description, parseContent) {
  return z.string().refine((filePath) => {
    try {
      return Boolean(parseContent(readFileSync(filePath)));
    } catch {
      return false;
    }
  }, `must be the path of a readable ${description}`);
}

const keyFileSchema = createFileSchema('.p8 private key', createPrivateKey);
const certificateFileSchema = createFileSchema(
  'certificate',
  (bytes) => new X509Certificate(bytes),
);
const serviceAccountFileSchema = createFileSchema('service account key in JSON', (bytes) =>
  createPrivateKey(JSON.parse(bytes).private_key),
);

const storageSettings = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATA_DIRECTORY: z
    .string()
    .default('.data')
    .transform((directory) => resolve(directory)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WORKER_COUNT: z.coerce.number().int().min(1).default(DEFAULT_WORKER_COUNT),
};

const serverSettings = {
  ...storageSettings,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: listSchema.default([]),
  WEATHER_URL: httpUrlSchema.optional(),
  RIDE_WITH_GPS_API_KEY: z.string().optional(),
  RIDE_WITH_GPS_AUTH_TOKEN: z.string().optional(),
  SUPPORT_EMAIL: z.email().optional(),
  IOS_BUNDLE_ID: z.string().default(DEFAULT_APP_ID),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_FILE: keyFileSchema.optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY_FILE: keyFileSchema.optional(),
  APP_STORE_ROOT_CERTIFICATE_FILE: certificateFileSchema.optional(),
  ANDROID_PACKAGE: z.string().default(DEFAULT_APP_ID),
  ANDROID_CERT_FINGERPRINTS: listSchema.default([]),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema.optional(),
};

// A key file turns its integration on, and the integration then needs these settings too.
const DEPENDENT_SETTINGS = {
  APPLE_SIGN_IN_KEY_FILE: ['APPLE_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID'],
  APP_STORE_KEY_FILE: [
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_ROOT_CERTIFICATE_FILE',
  ],
};

function assertDependentSettings(environment) {
  for (const [name, dependentNames] of Object.entries(DEPENDENT_SETTINGS)) {
    const missingNames = dependentNames.filter((dependentName) => !environment[dependentName]);
    if (environment[name] && missingNames.length > 0) {
      throw new StartupError(`Invalid settings. ${name} also needs ${missingNames.join(', ')}`);
    }
  }
}

function parseSettings(settings, environment) {
  const presentEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = z.object(settings).safeParse(Object.fromEntries(presentEntries), {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new StartupError(`Invalid settings. ${problems.join('; ')}`);
  }
  const entries = Object.entries(result.data).map(([name, value]) => [toCamelCase(name), value]);
  return Object.fromEntries(entries);
}

/** Settings of the server, read from `environment`. `PUBLIC_URL` becomes `config.publicUrl`. */
export function loadServerConfig(environment) {
  assertDependentSettings(environment);
  return parseSettings(serverSettings, environment);
}

/** The subset of settings that migrations and importers need. */
export function loadStorageConfig(environment) {
  return parseSettings(storageSettings, environment);
}
