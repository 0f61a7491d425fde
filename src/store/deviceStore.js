import { noop } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import { DEVICE_KEY, parseValue } from './storageFormat';
import { createStorageWriter } from './storageWriter';

const FIELDS = {
  theme: { fallback: 'system', isValid: (value) => ['system', 'light', 'dark'].includes(value) },
  textSize: {
    fallback: 'default',
    isValid: (value) => ['default', 'large', 'largest'].includes(value),
  },
  isHapticsEnabled: { fallback: true, isValid: (value) => typeof value === 'boolean' },
  // { uid, email, signInMethod } of the account whose data is on this device.
  account: { fallback: null, isValid: (value) => typeof value?.uid === 'string' },
  // { email, requestId, resendAt, expiresAt }. Android may kill the app while the mail is read.
  emailCodeRequest: { fallback: null, isValid: (value) => typeof value?.requestId === 'string' },
  openListId: { fallback: null, isValid: (value) => typeof value === 'string' },
};

function parseFields(storedFields) {
  return mapValues(FIELDS, ({ fallback, isValid }, name) =>
    isValid(storedFields?.[name]) ? storedFields[name] : fallback,
  );
}

/** Holds the settings and the session fields that belong to this device and do not sync. */
export function createDeviceStore(storage) {
  const state = createStore(() => parseFields(null));
  // A failed write is retried. The account store reports the same failure to the user.
  const writer = createStorageWriter(storage, noop);

  return {
    state,
    async load() {
      await writer.flush();
      const [[, serializedValue]] = await storage.multiGet([DEVICE_KEY]);
      state.setState(parseFields(parseValue(serializedValue)));
    },
    update(fields) {
      state.setState(fields);
      writer.scheduleWrite(DEVICE_KEY, state.getState());
    },
  };
}
