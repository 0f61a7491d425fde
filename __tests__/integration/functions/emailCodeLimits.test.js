import { randomBytes } from 'node:crypto';

import { waitForCode } from '../../../dev/backend/inboxClient.mjs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/durations.js';
import { requestEmailCode, verifyEmailCode } from '../../../functions/index.js';
import { createEmailAddress } from '../support/callables';
import { setUpFrozenClock, setUpFunctionEnvironment } from '../support/functionEnvironment';

setUpFunctionEnvironment();
const advanceClock = setUpFrozenClock();

const SENT_REPLY = { requestId: expect.any(String) };

const createIpAddress = () => `10.${randomBytes(3).join('.')}`;

function requestCode({ email = createEmailAddress(), forwardedFor = createIpAddress() }) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return requestEmailCode.run({ data: { email }, rawRequest });
}

async function requestCodes(request, { count, intervalMs }) {
  for (let index = 0; index < count; index += 1) {
    await requestCode(request);
    advanceClock(intervalMs);
  }
}

function expectRateLimit(request, retryAfterMs) {
  return expect(requestCode(request)).rejects.toMatchObject({
    details: { reason: 'rateLimited', retryAfterSeconds: retryAfterMs / SECOND_MS },
  });
}

describe('an address', () => {
  let email;
  beforeEach(() => {
    email = createEmailAddress();
  });

  test('gets no second code during the cooldown', async () => {
    await requestCodes({ email }, { count: 1, intervalMs: 10 * SECOND_MS });

    await expectRateLimit({ email }, 20 * SECOND_MS);
  });

  test('gets a second code after the cooldown', async () => {
    await requestCodes({ email }, { count: 1, intervalMs: 30 * SECOND_MS });

    expect(await requestCode({ email })).toMatchObject(SENT_REPLY);
  });

  test('gets 5 codes an hour', async () => {
    await requestCodes({ email }, { count: 5, intervalMs: MINUTE_MS });

    await expectRateLimit({ email }, 55 * MINUTE_MS);
  });

  test('gets 10 codes a day', async () => {
    await requestCodes({ email }, { count: 10, intervalMs: HOUR_MS });

    await expectRateLimit({ email }, 14 * HOUR_MS);
  });
});

describe('a caller', () => {
  let forwardedFor;
  beforeEach(() => {
    forwardedFor = createIpAddress();
    Object.assign(process.env, { CALLER_HOURLY_LIMIT: '2', CALLER_DAILY_LIMIT: '3' });
  });

  test('gets CALLER_HOURLY_LIMIT codes an hour', async () => {
    await requestCodes({ forwardedFor }, { count: 2, intervalMs: MINUTE_MS });

    await expectRateLimit({ forwardedFor }, 58 * MINUTE_MS);
  });

  test('gets CALLER_DAILY_LIMIT codes a day', async () => {
    await requestCodes({ forwardedFor }, { count: 3, intervalMs: HOUR_MS });

    await expectRateLimit({ forwardedFor }, DAY_MS - 3 * HOUR_MS);
  });

  test('stays limited when it sends its own X-Forwarded-For', async () => {
    await requestCodes({ forwardedFor }, { count: 2, intervalMs: 0 });

    await expectRateLimit({ forwardedFor: `${createIpAddress()}, ${forwardedFor}` }, HOUR_MS);
  });

  test('does not use up the limit of another caller', async () => {
    await requestCodes({ forwardedFor }, { count: 2, intervalMs: 0 });

    expect(await requestCode({ forwardedFor: createIpAddress() })).toMatchObject(SENT_REPLY);
  });
});

describe('a code', () => {
  async function verifyAfter(delayMs) {
    const email = createEmailAddress();
    const { requestId } = await requestCode({ email });
    const code = await waitForCode(email);
    advanceClock(delayMs);
    return verifyEmailCode.run({ data: { requestId, code } });
  }

  test('is valid until just before 10 minutes', async () => {
    expect(await verifyAfter(10 * MINUTE_MS - 1)).toHaveProperty('token');
  });

  test('expires at 10 minutes', async () => {
    await expect(verifyAfter(10 * MINUTE_MS)).rejects.toMatchObject({
      details: { reason: 'expiredCode' },
    });
  });
});
