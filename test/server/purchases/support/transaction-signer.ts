import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempDisposableSync, readFileSync } from 'node:fs';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';
import { SignJWT, type JWTPayload } from 'jose';

const CA_EXTENSION = '-addext basicConstraints=critical,CA:TRUE';
// Apple's library requires these object identifiers.
const INTERMEDIATE_EXTENSION = '-addext 1.2.840.113635.100.6.2.1=ASN1:NULL';
const LEAF_EXTENSION = '-addext 1.2.840.113635.100.6.11.1=ASN1:NULL';

/** Creates a new certificate chain with the structure of the App Store's. */
export function createTransactionSigner() {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'well-certificates-'));

  function createCertificate(name: string, options: string): Buffer {
    const command = `req -config ${devNull} -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${options}`;
    execFileSync('openssl', command.split(' '), { cwd: directory.path, stdio: 'pipe' });
    return new X509Certificate(readFileSync(join(directory.path, `${name}.pem`))).raw;
  }

  const rootCertificate = createCertificate('root', CA_EXTENSION);
  const intermediate = createCertificate(
    'intermediate',
    `-CA root.pem -CAkey root.key ${CA_EXTENSION} ${INTERMEDIATE_EXTENSION}`,
  );
  const leaf = createCertificate(
    'leaf',
    `-CA intermediate.pem -CAkey intermediate.key ${LEAF_EXTENSION}`,
  );
  const x5c = [leaf, intermediate, rootCertificate].map((der) => der.toString('base64'));
  const privateKey = readFileSync(join(directory.path, 'leaf.key'), 'utf8');

  return {
    rootCertificate,
    privateKey,
    signTransaction: (transaction: JWTPayload) =>
      new SignJWT({ ...transaction, signedDate: Date.now() })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(createPrivateKey(privateKey)),
  };
}
