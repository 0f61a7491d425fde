import { sendJson, startHttpServer } from './httpServer.mjs';

/** Accepts every request to Apple's token and revoke endpoints, for the fake Apple prompt's codes. */
export function startAppleStub(port) {
  return startHttpServer(port, (request, response) => {
    sendJson(response, 200, request.url === '/auth/token' ? { refresh_token: 'stub-token' } : {});
  });
}
