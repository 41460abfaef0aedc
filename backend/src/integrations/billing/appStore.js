import { readFileSync } from 'node:fs';
import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';
import { createInvalidReceiptError, createStoreUnavailableError } from './storeErrors.js';

const TIMEOUT_MS = 8000;

// App Review and TestFlight buy in the sandbox against the production server. The Xcode and
// LocalTesting environments must never be listed, because the library skips signatures for them.
const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

const STATUS_NAMES = {
  [Status.ACTIVE]: 'active',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'onHold',
  [Status.BILLING_GRACE_PERIOD]: 'gracePeriod',
  [Status.REVOKED]: 'refunded',
};

function connectEnvironment(config, environment, fetchImplementation) {
  // The library's own requests have no timeout.
  class ApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      const options = { method, body, headers, signal: AbortSignal.timeout(TIMEOUT_MS) };
      return fetchImplementation(`${API_URLS[environment]}${path}?${query}`, options);
    }
  }
  const { appStoreAppId, appStoreIssuerId, appStoreKeyId, iosBundleId } = config;
  const signingKey = readFileSync(config.appStoreKeyFile, 'utf8');
  const roots = [readFileSync(config.appStoreRootCertificateFile)];
  // Signed data only names a subscription, whose state is then fetched from Apple over TLS.
  const checksRevocation = false;
  return {
    client: new ApiClient(signingKey, appStoreKeyId, appStoreIssuerId, iosBundleId, environment),
    verifier: new SignedDataVerifier(
      roots,
      checksRevocation,
      environment,
      iosBundleId,
      appStoreAppId,
    ),
  };
}

async function fetchLastTransaction(client, originalTransactionId) {
  const reply = await client.getAllSubscriptionStatuses(originalTransactionId).catch((error) => {
    throw createStoreUnavailableError(error.httpStatusCode ?? error.name);
  });
  const lastTransaction = reply.data
    .flatMap((group) => group.lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!lastTransaction) throw createInvalidReceiptError('it is not a subscription');
  return lastTransaction;
}

async function fetchPurchase({ client, verifier }, { originalTransactionId }) {
  const { status, signedTransactionInfo, signedRenewalInfo } = await fetchLastTransaction(
    client,
    originalTransactionId,
  );
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  return {
    purchaseId: originalTransactionId,
    accountId: transaction.appAccountToken,
    productId: transaction.productId,
    status: STATUS_NAMES[status],
    expiresAt: new Date(isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate),
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

export function createAppStore(config, fetchImplementation) {
  const environments = Object.keys(API_URLS).map((environment) =>
    connectEnvironment(config, environment, fetchImplementation),
  );

  /** The result of `decode(verifier)` in the first environment whose verifier accepts the data. */
  async function decodeSignedData(decode) {
    for (const environment of environments) {
      try {
        return { environment, payload: await decode(environment.verifier) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    throw createInvalidReceiptError('its signature, bundle id or environment does not match');
  }

  async function readReceipt(signedTransaction) {
    const { environment, payload } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    return fetchPurchase(environment, payload);
  }

  async function readNotification(signedPayload) {
    const { payload } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    const signedTransaction = payload.data?.signedTransactionInfo;
    return signedTransaction ? readReceipt(signedTransaction) : null;
  }

  return { readReceipt, readNotification };
}
