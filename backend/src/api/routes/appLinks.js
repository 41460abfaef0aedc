import { Router } from 'express';

function buildAppleAssociation({ appleTeamId, iosBundleId }) {
  const app = { appIDs: [`${appleTeamId}.${iosBundleId}`], components: [{ '/': '/d/*' }] };
  return { applinks: { details: appleTeamId ? [app] : [] } };
}

function buildAndroidStatements({ androidPackage, androidCertFingerprints }) {
  if (androidCertFingerprints.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** The files by which iOS and Android verify that the app may open share links. */
export function createAppLinksRouter({ config }) {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleAssociation(config));
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAndroidStatements(config));
  });

  return router;
}
