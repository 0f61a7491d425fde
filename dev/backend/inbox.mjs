import { once } from 'node:events';
import { callbackify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { sendJson, startHttpServer } from './httpServer.mjs';
import { UNDELIVERABLE_DOMAIN } from './inboxClient.mjs';

/**
 * Accepts email on `ports.smtp`, passes each message to `onMessage`, and lists the messages for an
 * address, oldest first, at `GET /?to=<address>` on `ports.inbox`.
 */
export async function startInbox(ports, onMessage) {
  const messages = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username }, session, callback) => callback(null, { user: username }),
    onRcptTo: callbackify(async ({ address }) => {
      if (address.endsWith(`@${UNDELIVERABLE_DOMAIN}`)) throw new Error('Mailbox unavailable');
    }),
    onData: callbackify(async (stream, session) => {
      const { from, subject, text, html } = await simpleParser(stream);
      const to = session.envelope.rcptTo[0].address;
      const message = { from: from.value[0], to, subject, text, html, code: findCode(text) };
      messages.push(message);
      onMessage?.(message);
    }),
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening');

  await startHttpServer(ports.inbox, (request, response) => {
    const address = new URL(request.url, 'http://localhost').searchParams.get('to');
    const addressMessages = messages.filter(({ to }) => to === address);
    sendJson(response, 200, addressMessages);
  });
}

function findCode(text) {
  return text.match(/\b\d{8}\b/)?.[0];
}
