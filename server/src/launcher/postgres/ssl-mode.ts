import { withConnection } from './database-connection';

const REQUIRE = /(?<=[?&]sslmode=)require(?=&|$)/;
/** With either, the address itself says how the certificate is checked. */
const OWN_CHECK = /[?&](sslrootcert|uselibpqcompat)=/;
const UNTRUSTED_CERTIFICATE = /CERT|UNABLE_TO_VERIFY/;

/**
 * To PostgreSQL's hosts `sslmode=require` means any certificate, and to the driver only a trusted one.
 * Gives the address with the strictest mode that this server passes.
 */
export async function settleSslMode(url: string): Promise<string> {
  if (!REQUIRE.test(url) || OWN_CHECK.test(url)) return url;
  const verified = url.replace(REQUIRE, 'verify-full');
  try {
    return await withConnection(verified, async () => verified);
  } catch (error) {
    const { code = '', message } = (error as Error).cause as NodeJS.ErrnoException;
    if (!UNTRUSTED_CERTIFICATE.test(code)) throw error;
    console.error(
      `The database's certificate is not trusted (${message}). With sslmode=require the connection is ` +
        'encrypted, but anyone could pose as the database. To check it, use sslmode=verify-full&sslrootcert=<CA file>.',
    );
    return url.replace(REQUIRE, 'no-verify');
  }
}
