import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readConfiguration } from '../../../src/services/configuration';

const VARIABLE_NAMES = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

/** Defines each of `names` with its own name as the value, and unsets the other variables. */
function defineVariables(names) {
  for (const name of VARIABLE_NAMES) delete process.env[name];
  for (const name of names) process.env[name] = name;
}

afterEach(() => defineVariables([]));

test('the variables in .env.example make a complete configuration', () => {
  defineVariables(VARIABLE_NAMES);

  expect(readConfiguration()).toEqual({
    firebase: {
      apiKey: 'EXPO_PUBLIC_FIREBASE_API_KEY',
      projectId: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      appId: 'EXPO_PUBLIC_FIREBASE_APP_ID',
    },
    google: {
      webClientId: 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
      iosClientId: 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    },
    apple: {
      servicesId: 'EXPO_PUBLIC_APPLE_SERVICES_ID',
      redirectUri: 'EXPO_PUBLIC_APPLE_REDIRECT_URI',
    },
  });
});

test.each(VARIABLE_NAMES)('an empty environment is reported as missing %s', (name) => {
  defineVariables([]);

  expect(readConfiguration).toThrow(name);
});

test('an empty value counts as missing', () => {
  defineVariables(VARIABLE_NAMES);
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';

  expect(readConfiguration).toThrow('variables: EXPO_PUBLIC_FIREBASE_APP_ID. See');
});
