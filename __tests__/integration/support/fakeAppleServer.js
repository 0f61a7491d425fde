import { createPublicKey } from 'node:crypto';
import { text } from 'node:stream/consumers';

import jwt from 'jsonwebtoken';

import { sendJson, startHttpServer } from '../../../dev/backend/httpServer.mjs';

function isValidClient({ client_id: clientId, client_secret: clientSecret }) {
  const { header } = jwt.verify(clientSecret, createPublicKey(process.env.APPLE_PRIVATE_KEY), {
    algorithms: ['ES256'],
    issuer: process.env.APPLE_TEAM_ID,
    subject: clientId,
    audience: 'https://appleid.apple.com',
    complete: true,
  });
  return header.kid === process.env.APPLE_KEY_ID;
}

/**
 * Starts a fake of Apple's token and revoke endpoints. It checks the client secret against the
 * APPLE_ params, and accepts a code once, from the client and redirect URI that it was issued to.
 */
export async function startFakeAppleServer() {
  const grants = new Map();
  const apple = { revokedTokens: [], isRevokeAvailable: true };

  function exchangeCode(form) {
    const grant = grants.get(form.code);
    const isValidGrant =
      form.grant_type === 'authorization_code' &&
      grant?.clientId === form.client_id &&
      grant.redirectUri === form.redirect_uri;
    if (!isValidGrant) return [400, { error: 'invalid_grant' }];
    grants.delete(form.code);
    return [200, { refresh_token: grant.refreshToken }];
  }

  function revokeToken(form) {
    if (!apple.isRevokeAvailable) return [503, {}];
    apple.revokedTokens.push(form.token);
    return [200, {}];
  }

  const routes = { '/auth/token': exchangeCode, '/auth/revoke': revokeToken };
  const server = await startHttpServer(0, async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const [status, body] = isValidClient(form)
      ? routes[request.url](form)
      : [400, { error: 'invalid_client' }];
    sendJson(response, status, body);
  });

  return Object.assign(apple, {
    url: `http://127.0.0.1:${server.address().port}`,
    addGrant: ({ code, ...grant }) => grants.set(code, grant),
    stop: () => server.close(),
  });
}
