import { randomUUID } from 'node:crypto';

import { waitForCode } from '../../../dev/backend/inboxClient.mjs';
import { getPorts, PROJECT_ID } from '../../../dev/ports.mjs';

const ports = getPorts(process.env.PREVIEW_PORT);

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export function createEmailAddress() {
  return `${randomUUID()}@example.test`;
}

/** Calls a function in the emulator. Rejects with an error that has `status` and `details`. */
export async function callFunction(name, data, { idToken } = {}) {
  const url = `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
  const headers = idToken && { Authorization: `Bearer ${idToken}` };
  const { result, error } = await postJson(url, { data }, headers);
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}

/** Calls an Identity Toolkit method, such as `accounts:signUp`, and returns the response body. */
export function callAuthApi(method, body) {
  const origin = `http://127.0.0.1:${ports.auth}`;
  const url = `${origin}/identitytoolkit.googleapis.com/v1/${method}?key=demo-key`;
  return postJson(url, { returnSecureToken: true, ...body });
}

/** Requests a code for `email` and returns the `{ requestId, code }` that verifies it. */
export async function requestCode(email) {
  const { requestId } = await callFunction('requestEmailCode', { email });
  return { requestId, code: await waitForCode(email) };
}

/** Exchanges a custom token for `{ uid, idToken }`. */
export async function signInWithToken(token) {
  const { idToken } = await callAuthApi('accounts:signInWithCustomToken', { token });
  const { users } = await callAuthApi('accounts:lookup', { idToken });
  return { uid: users[0].localId, idToken };
}

/** Runs the whole email sign-in and returns `{ uid, idToken }`. */
export async function signInByEmail(email) {
  const { token } = await callFunction('verifyEmailCode', await requestCode(email));
  return signInWithToken(token);
}

/** Counts the settled `calls` by failure reason, with 'success' for those that resolve. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    const outcome = status === 'fulfilled' ? 'success' : (error.details?.reason ?? error.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
