import { generateKeyPairSync } from 'node:crypto';

/**
 * Returns a local value for every param in functions/params.js. The emulator would prompt for a
 * missing one, even if it has a default.
 */
export function createFunctionParams(ports) {
  return {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_REQUIRE_TLS: 'false',
    SMTP_USER: 'nextmost',
    EMAIL_SENDER_ADDRESS: 'sign-in@nextmost.test',
    // Every local client counts as the same caller.
    CALLER_HOURLY_LIMIT: '1000',
    CALLER_DAILY_LIMIT: '5000',
    APPLE_BASE_URL: `http://127.0.0.1:${ports.appleStub}`,
    APPLE_TEAM_ID: 'LOCALTEAM',
    APPLE_KEY_ID: 'LOCALKEY',
    APPLE_BUNDLE_ID: 'test.nextmost.app',
    APPLE_SERVICES_ID: 'test.nextmost.web',
    APPLE_REDIRECT_URI: 'https://nextmost.test/apple',
  };
}

/** Returns a local value for every secret in functions/params.js. */
export function createFunctionSecrets() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    SMTP_PASSWORD: 'local-password',
    EMAIL_CODE_KEY: 'local-key',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}
