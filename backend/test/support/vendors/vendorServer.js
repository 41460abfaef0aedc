import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { createIdentityProviders } from '../../../src/integrations/identityProviders.js';
import { createStores } from '../../../src/integrations/stores.js';
import { setUpLoopbackServer } from '../loopbackServer.js';
import { createAppStoreStandIn } from './appStoreStandIn.js';
import { createIdentityStandIn } from './identityStandIn.js';
import { exportPrivateKey, generateEcKeys, generateRsaKeys } from './keys.js';
import { createPlayStoreStandIn } from './playStoreStandIn.js';

export const APPLE_SERVICES_ID = 'app.cavalcade.web';

function createDeveloperAccount() {
  return {
    appId: 'app.cavalcade.mobile',
    appAppleId: 1234567890,
    servicesId: APPLE_SERVICES_ID,
    teamId: 'TEAM123456',
    googleClientId: 'cavalcade.apps.googleusercontent.com',
    developerKeys: generateEcKeys(),
    serviceAccountKeys: generateRsaKeys(),
  };
}

function writeConfig(keyDirectory, account, rootCertificate) {
  function writeKeyFile(fileName, content) {
    const filePath = join(keyDirectory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  }
  const appleKeyFile = writeKeyFile('apple.p8', exportPrivateKey(account.developerKeys));
  const serviceAccount = {
    client_email: 'server@cavalcade.test',
    private_key: exportPrivateKey(account.serviceAccountKeys),
  };
  return {
    iosBundleId: account.appId,
    appleTeamId: account.teamId,
    appleServicesId: account.servicesId,
    appleSignInKeyId: 'SIGNINKEY1',
    appleSignInKeyFile: appleKeyFile,
    appStoreAppId: account.appAppleId,
    appStoreIssuerId: 'issuer',
    appStoreKeyId: 'STOREKEY01',
    appStoreKeyFile: appleKeyFile,
    appStoreRootCertificateFile: writeKeyFile('root.cer', rootCertificate),
    androidPackage: account.appId,
    googleWebClientId: account.googleClientId,
    playServiceAccountFile: writeKeyFile('play.json', JSON.stringify(serviceAccount)),
  };
}

/**
 * Runs one loopback server in place of Apple and Google for the enclosing test file, with newly
 * generated keys. `integrations` are the real ones, with every request redirected to that server.
 * Setting `isDown` makes it answer 503 until the test ends.
 */
export function setUpVendorServer() {
  const account = createDeveloperAccount();
  const vendors = {
    identity: createIdentityStandIn(account),
    apple: createAppStoreStandIn(account),
    google: createPlayStoreStandIn(account),
    isDown: false,
  };
  const app = express()
    .use((_request, response, next) => (vendors.isDown ? response.sendStatus(503) : next()))
    .use(vendors.identity.router, vendors.apple.router, vendors.google.router);
  const server = setUpLoopbackServer(app);

  function fetchFromLoopback(url, options) {
    const { host, pathname } = new URL(url);
    return fetch(`${server.url}/${host}${pathname}`, options);
  }

  const keyDirectory = mkdtempSync(join(tmpdir(), 'cavalcade-keys-'));
  const config = writeConfig(keyDirectory, account, vendors.apple.rootCertificate);
  vendors.integrations = {
    identityProviders: createIdentityProviders(config, fetchFromLoopback),
    stores: createStores(config, fetchFromLoopback),
  };
  rmSync(keyDirectory, { recursive: true });

  afterEach(() => {
    vendors.isDown = false;
  });
  return vendors;
}
