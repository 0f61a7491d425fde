import jwt from 'jsonwebtoken';

import { SECOND_MS } from '../durations.js';
import { createFailure } from '../failures.js';
import * as params from '../params.js';

const CLIENT_SECRET_AUDIENCE = 'https://appleid.apple.com';
const TIMEOUT_MS = 15 * SECOND_MS;

/** Exchanges `authorizationCode`, issued on `platform`, for a refresh token and revokes that. */
export async function revokeAppleToken(authorizationCode, platform) {
  // iOS signs in natively as the app; Android uses Apple's web flow as the Services ID.
  const isWebFlow = platform === 'android';
  const clientId = isWebFlow ? params.appleServicesId.value() : params.appleBundleId.value();
  const client = { client_id: clientId, client_secret: createClientSecret(clientId) };

  const tokenResponse = await postForm('/auth/token', {
    ...client,
    grant_type: 'authorization_code',
    code: authorizationCode,
    ...(isWebFlow && { redirect_uri: params.appleRedirectUri.value() }),
  });
  const tokens = await tokenResponse.json();
  await postForm('/auth/revoke', {
    ...client,
    token: tokens.refresh_token,
    token_type_hint: 'refresh_token',
  });
}

function createClientSecret(clientId) {
  return jwt.sign({}, params.applePrivateKey.value(), {
    algorithm: 'ES256',
    keyid: params.appleKeyId.value(),
    issuer: params.appleTeamId.value(),
    subject: clientId,
    audience: CLIENT_SECRET_AUDIENCE,
    expiresIn: '5m',
  });
}

async function postForm(path, fields) {
  const response = await fetch(new URL(path, params.appleBaseUrl.value()), {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response;

  const body = await response.text();
  if (body.includes('"invalid_grant"')) throw createFailure('signInRefused');
  throw new Error(`Apple's ${path} responded with status ${response.status}: ${body}`);
}
