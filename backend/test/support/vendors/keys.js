import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

// Apple marks its intermediate and its receipt-signing certificate with these extensions.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

export function generateEcKeys() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' });
}

export function generateRsaKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

export function exportPrivateKey({ privateKey }) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

function issueCertificate(subject, issuer, extensions) {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '20200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPrivateKey(issuer),
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** A new root, intermediate and leaf certificate in the form of the App Store's chain. */
export function generateCertificateChain() {
  const [leaf, intermediate, root] = ['Leaf', 'Intermediate', 'Root'].map((name) => ({
    name,
    ...generateEcKeys(),
  }));
  const certificates = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER]),
    issueCertificate(root, root, [AUTHORITY_CONSTRAINT]),
  ];
  return {
    privateKey: leaf.privateKey,
    rootCertificate: certificates.at(-1),
    x5c: certificates.map((certificate) => certificate.toString('base64')),
  };
}
