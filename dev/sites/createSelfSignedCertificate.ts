import { createHash, generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

export interface SelfSignedCertificate {
  key: string;
  cert: string;
  /** The base64 SHA-256 digest of the public key, by which Chromium trusts this certificate. */
  publicKeyHash: string;
}

const DER_TAGS = { integer: 2, bits: 3, oid: 6, text: 12, time: 23, sequence: 48, set: 49 };

function encodeDer(type: keyof typeof DER_TAGS, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  const { length } = content;
  const longForm = length < 256 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.from([DER_TAGS[type], ...(length < 128 ? [length] : longForm), ...content]);
}

/** Creates a minimal X.509 certificate for this process, so that no private key is stored. */
export function createSelfSignedCertificate(): SelfSignedCertificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKeyInfo = publicKey.export({ type: 'spki', format: 'der' });
  const ecdsaWithSha256 = encodeDer(
    'sequence',
    encodeDer('oid', Buffer.from('2a8648ce3d040302', 'hex')),
  );
  const commonName = encodeDer(
    'sequence',
    encodeDer('oid', Buffer.from('550403', 'hex')),
    encodeDer('text', Buffer.from('Demo sites')),
  );
  const name = encodeDer('sequence', encodeDer('set', commonName));
  const validity = encodeDer(
    'sequence',
    encodeDer('time', Buffer.from('200101000000Z')),
    encodeDer('time', Buffer.from('491231000000Z')),
  );
  const serialNumber = encodeDer('integer', Buffer.from([1]));
  const body = encodeDer(
    'sequence',
    serialNumber,
    ecdsaWithSha256,
    name,
    validity,
    name,
    publicKeyInfo,
  );
  const signature = encodeDer('bits', Buffer.from([0]), sign('sha256', body, privateKey));

  return {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    cert: new X509Certificate(encodeDer('sequence', body, ecdsaWithSha256, signature)).toString(),
    publicKeyHash: createHash('sha256').update(publicKeyInfo).digest('base64'),
  };
}
