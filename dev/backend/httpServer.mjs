import { once } from 'node:events';
import http from 'node:http';

/** Serves `handleRequest` on the loopback interface. Port 0 picks a free port. */
export async function startHttpServer(port, handleRequest) {
  const server = http.createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
