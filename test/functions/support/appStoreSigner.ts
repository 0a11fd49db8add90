import { generateKeyPairSync, sign } from 'node:crypto';
import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions on the intermediate and the leaf certificate.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true, critical: true };

function createMarkerExtension(oid) {
  return { extname: oid, extn: { null: '' } };
}

/** Without an `issuer`, the certificate is self-signed. */
function createCertificate(commonName, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = { str: `/CN=${commonName}` };
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject,
    issuer: issuer?.subject ?? subject,
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { subject, privateKey, der: Buffer.from(certificate.tohex(), 'hex') };
}

function signJws(header, payload, key) {
  const encodePart = part => Buffer.from(JSON.stringify(part)).toString('base64url');
  const signedText = `${encodePart(header)}.${encodePart(payload)}`;
  const signature = sign('sha256', Buffer.from(signedText), { key, dsaEncoding: 'ieee-p1363' });
  return `${signedText}.${signature.toString('base64url')}`;
}

/** Creates a certificate chain shaped like Apple's, and signs payloads with its leaf. */
export function createAppStoreSigner() {
  const root = createCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [AUTHORITY_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)],
    root,
  );
  const leaf = createCertificate('Test Leaf', [createMarkerExtension(LEAF_OID)], intermediate);
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
  };
  return {
    rootCertificate: root.der,
    signPayload: payload => signJws(header, payload, leaf.privateKey),
  };
}
