export const FORMAT_VERSION = 1;

const KEY_PREFIX = `nextmost/${FORMAT_VERSION}`;
const ACCOUNT_KEY = /^nextmost\/(\d+)\/users\/([^/]+)\/([^/]+)(?:\/(.+))?$/;

// iOS keeps values of up to 1,024 characters in one manifest, which it rewrites whole, and it can
// lose a value that shrinks below that length.
const MIN_VALUE_LENGTH = 1025;

export const DEVICE_KEY = `${KEY_PREFIX}/device`;

/** `kind` is a table name, 'syncState', 'drafts' or 'damaged'; `id` identifies a value of it. */
export function getAccountKey(uid, kind, id) {
  const key = `${KEY_PREFIX}/users/${uid}/${kind}`;
  return id === undefined ? key : `${key}/${id}`;
}

/** Returns `{ key, version, kind, id }` for each of the account's keys, in any format version. */
export async function findAccountKeys(storage, uid) {
  const keys = await storage.getAllKeys();
  return keys.flatMap((key) => {
    const [, version, keyUid, kind, id] = ACCOUNT_KEY.exec(key) ?? [];
    return keyUid === uid ? [{ key, version: Number(version), kind, id }] : [];
  });
}

export function serializeValue(value) {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

/** Returns null if `serializedValue` is missing or is not JSON. */
export function parseValue(serializedValue) {
  try {
    return JSON.parse(serializedValue);
  } catch {
    return null;
  }
}
