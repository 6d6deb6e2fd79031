// SNAP's signatures, written apart from the server's so that the two can disagree.
import {
  createHash,
  createHmac,
  createSign,
  createVerify,
  generateKeyPairSync,
} from 'node:crypto';

export function newKeyPair() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function digestOf(json: string): string {
  const minified = JSON.stringify(JSON.parse(json));
  return createHash('sha256').update(minified).digest('hex');
}

export function symmetric(
  secret: string,
  parts: string[],
  encoding: 'hex' | 'base64'
) {
  return createHmac('sha512', secret)
    .update(['POST', ...parts].join(':'))
    .digest(encoding);
}

export function asymmetric(privateKey: string, text: string): string {
  return createSign('RSA-SHA256').update(text).sign(privateKey, 'base64');
}

export function isAsymmetric(
  publicKey: string,
  text: string,
  signature: string
) {
  return createVerify('RSA-SHA256')
    .update(text)
    .verify(publicKey, signature, 'base64');
}
