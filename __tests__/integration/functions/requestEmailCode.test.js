import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { getMessages, UNDELIVERABLE_DOMAIN } from '../../../dev/backend/inboxClient.mjs';
import { hasAccount, seedAccount } from '../../../dev/backend/seedAccount.mjs';
import { callFunction, countOutcomes, createEmailAddress, requestCode } from '../support/callables';

const requestEmailCode = (data) => callFunction('requestEmailCode', data);

let email;
beforeEach(() => {
  email = createEmailAddress();
});

test('sends an 8-digit code from Nextmost in text and HTML', async () => {
  const { code } = await requestCode(email);

  expect(code).toMatch(/^\d{8}$/);
  expect(await getMessages(email)).toMatchObject([
    {
      from: { name: 'Nextmost' },
      subject: `${code} is your Nextmost sign-in code`,
      text: expect.stringContaining(code),
      html: expect.stringContaining(`>${code}<`),
    },
  ]);
});

test('gives the same reply for a known and an unknown address', async () => {
  await seedAccount({ email });
  const expectedReply = { requestId: expect.any(String), resendDelaySeconds: 30 };

  expect(await requestEmailCode({ email })).toEqual(expectedReply);
  expect(await requestEmailCode({ email: createEmailAddress() })).toEqual(expectedReply);
});

test('creates no account', async () => {
  await requestEmailCode({ email });

  expect(await hasAccount(email)).toBe(false);
});

test('stores a hash and not the code', async () => {
  const { requestId, code } = await requestCode(email);

  const storedCode = (await getAdminFirestore().doc(`emailCodes/${requestId}`).get()).data();
  expect(storedCode.codeHash).toHaveLength(32);
  expect(JSON.stringify(storedCode)).not.toContain(code);
});

test('trims and lower-cases the address', async () => {
  await requestEmailCode({ email: `  ${email.toUpperCase()}\n` });

  expect(await getMessages(email)).toHaveLength(1);
});

test.each(['first.last+lists', "o'brien"])('accepts the local part %s', async (prefix) => {
  await requestEmailCode({ email: `${prefix}${email}` });

  expect(await getMessages(`${prefix}${email}`)).toHaveLength(1);
});

test.each([
  ['no data', null],
  ['no address', {}],
  ['a number', { email: 7 }],
  ['an array', { email: ['a@example.test'] }],
  ['an address without a domain', { email: 'ada@' }],
  ['two addresses', { email: 'a@example.test,b@example.test' }],
  ['an address with a header', { email: 'a@example.test\r\nBcc: b@example.test' }],
  ['an oversized address', { email: `${'a'.repeat(1_000_000)}@example.test` }],
])('refuses %s', async (_, data) => {
  await expect(requestEmailCode(data)).rejects.toMatchObject({
    details: { reason: 'invalidEmail' },
  });
});

test('sends one email for parallel requests', async () => {
  const requests = [1, 2, 3].map(() => requestEmailCode({ email }));

  expect(await countOutcomes(requests)).toEqual({ success: 1, rateLimited: 2 });
  expect(await getMessages(email)).toHaveLength(1);
});

test('reports an SMTP failure without starting the cooldown', async () => {
  const data = { email: `${randomUUID()}@${UNDELIVERABLE_DOMAIN}` };
  const expectedError = { details: { reason: 'emailNotSent' } };

  await expect(requestEmailCode(data)).rejects.toMatchObject(expectedError);
  await expect(requestEmailCode(data)).rejects.toMatchObject(expectedError);
});
