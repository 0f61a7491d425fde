import { randomUUID } from 'node:crypto';

import { getAdminAuth } from '../../../dev/backend/admin.mjs';
import { seedAccount } from '../../../dev/backend/seedAccount.mjs';
import {
  callAuthApi,
  callFunction,
  countOutcomes,
  createEmailAddress,
  requestCode,
  signInByEmail,
} from '../support/callables';

const TOKEN_REPLY = { token: expect.any(String) };

const verifyCode = (data) => callFunction('verifyEmailCode', data);

function expectFailure(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

function signInWithProvider(providerId, email) {
  const claims = JSON.stringify({ sub: `${providerId}-${email}`, email, email_verified: true });
  return callAuthApi('accounts:signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: new URLSearchParams({ providerId, id_token: claims }).toString(),
  });
}

let email;
beforeEach(() => {
  email = createEmailAddress();
});

describe('the code', () => {
  let request;
  let wrongRequest;
  beforeEach(async () => {
    request = await requestCode(email);
    wrongRequest = { ...request, code: request.code === '00000000' ? '11111111' : '00000000' };
  });

  async function submitWrongCodes(count) {
    for (let index = 0; index < count; index += 1) {
      await expectFailure(verifyCode(wrongRequest), 'wrongCode');
    }
  }

  test('is accepted with spaces', async () => {
    const code = ` ${request.code.slice(0, 4)} ${request.code.slice(4)} `;

    expect(await verifyCode({ ...request, code })).toEqual(TOKEN_REPLY);
  });

  test('works once', async () => {
    await verifyCode(request);

    await expectFailure(verifyCode(request), 'expiredCode');
  });

  test('is bound to its request', async () => {
    const { requestId } = await requestCode(createEmailAddress());

    await expectFailure(verifyCode({ requestId, code: request.code }), 'wrongCode');
  });

  test('is accepted on the fifth attempt', async () => {
    await submitWrongCodes(4);

    expect(await verifyCode(request)).toEqual(TOKEN_REPLY);
  });

  test('is refused on the sixth attempt', async () => {
    await submitWrongCodes(5);

    await expectFailure(verifyCode(request), 'attemptsExhausted');
  });

  test('gives one token to 2 parallel uses', async () => {
    const outcomes = await countOutcomes([verifyCode(request), verifyCode(request)]);

    expect(outcomes).toEqual({ success: 1, expiredCode: 1 });
  });

  // The emulator starts a process for each concurrent call, hence the longer timeout.
  test('gives 5 attempts to 20 parallel guesses', async () => {
    const guesses = Array.from({ length: 20 }, () => verifyCode(wrongRequest));

    expect(await countOutcomes(guesses)).toEqual({ wrongCode: 5, attemptsExhausted: 15 });
  }, 180_000);

  test.each([
    ['missing', undefined],
    ['a number', 12345678],
    ['too short', '1234'],
    ['made of letters', 'abcdefgh'],
    ['oversized', '1'.repeat(1_000_000)],
  ])('is refused when %s', (_, code) =>
    expectFailure(verifyCode({ ...request, code }), 'wrongCode'),
  );
});

test.each([
  ['no data', null],
  ['an unknown requestId', { requestId: randomUUID(), code: '12345678' }],
  ['a path as requestId', { requestId: 'a/b/c', code: '12345678' }],
  ['an oversized requestId', { requestId: 'a'.repeat(1_000_000), code: '12345678' }],
])('refuses %s', (_, data) => expectFailure(verifyCode(data), 'expiredCode'));

describe('the account', () => {
  test('is created with a verified address', async () => {
    const { uid } = await signInByEmail(email);

    expect(await getAdminAuth().getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('is reached from a second device without a cooldown', async () => {
    const { uid } = await signInByEmail(email);

    expect(await signInByEmail(email)).toMatchObject({ uid });
  });

  describe.each(['google.com', 'apple.com'])('is shared with %s', (providerId) => {
    test('when the provider is used first', async () => {
      const { localId } = await signInWithProvider(providerId, email);

      expect(await signInByEmail(email)).toMatchObject({ uid: localId });
    });

    test('when the code is used first', async () => {
      const { uid } = await signInByEmail(email);

      expect(await signInWithProvider(providerId, email)).toMatchObject({ localId: uid });
    });
  });

  test('loses a password that was registered without verifying the address', async () => {
    const credentials = { email, password: 'unverified-password' };
    await callAuthApi('accounts:signUp', credentials);

    await signInByEmail(email);

    expect(await callAuthApi('accounts:signInWithPassword', credentials)).toHaveProperty('error');
  });

  test('is refused when disabled', async () => {
    const uid = await seedAccount({ email });
    await getAdminAuth().updateUser(uid, { disabled: true });

    await expectFailure(verifyCode(await requestCode(email)), 'signInRefused');
  });
});
