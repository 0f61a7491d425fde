import { sendJson, startHttpServer } from './httpServer.mjs';

/** Stubs Apple's token and revoke endpoints. It accepts any authorization code. */
export function startAppleStub(port) {
  return startHttpServer(port, (request, response) => {
    sendJson(response, 200, request.url === '/auth/token' ? { refresh_token: 'stub-token' } : {});
  });
}
