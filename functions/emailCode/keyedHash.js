import { createHmac } from 'node:crypto';

import { emailCodeKey } from '../params.js';

/** Codes and IP addresses are few enough to enumerate, so an unkeyed hash would not hide them. */
export function computeKeyedHash(value) {
  return createHmac('sha256', emailCodeKey.value()).update(value).digest();
}
