import nodemailer from 'nodemailer';

import { SECOND_MS } from '../durations.js';
import * as params from '../params.js';

// Nodemailer's defaults are minutes long; the user is waiting for the reply.
const TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves once the SMTP server has accepted `message`. Port 465 implies TLS from the start. */
export async function sendEmail(message) {
  const transport = nodemailer.createTransport({
    host: params.smtpHost.value(),
    port: params.smtpPort.value(),
    requireTLS: params.smtpRequireTls.value(),
    auth: { user: params.smtpUser.value(), pass: params.smtpPassword.value() },
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = { name: 'Nextmost', address: params.emailSenderAddress.value() };
  await transport.sendMail({ from, ...message });
}
