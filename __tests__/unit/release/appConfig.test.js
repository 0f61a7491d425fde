import { execFileSync } from 'node:child_process';

import { version } from '../../../package.json';

function introspectConfig(variables) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

describe('the native projects', () => {
  let config;
  let android;
  let ios;

  beforeAll(() => {
    config = introspectConfig({
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    });
    ({ android, ios } = config._internal.modResults);
  });

  function getPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  test('Android requests only network access', () => {
    expect(getPermissions({ isRemoved: false })).toEqual(['INTERNET']);
  });

  test('Android removes the unused permissions that libraries declare', () => {
    expect(getPermissions({ isRemoved: true }).sort()).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("Android raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('Android backup is off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('iOS requests no permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  test('iOS is entitled to Sign in with Apple', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.applesignin': ['Default'] });
  });

  test("iOS opens the app's links and Google's redirect", () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(
      expect.arrayContaining(['nextmost', 'com.googleusercontent.apps.123-abc']),
    );
  });

  test('iOS supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test("the version is package.json's", () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

test('an EAS build fails when a setting is missing', () => {
  expect(() => introspectConfig({ EAS_BUILD: 'true', EXPO_PUBLIC_FIREBASE_APP_ID: '' })).toThrow(
    /Missing environment variables: .*EXPO_PUBLIC_FIREBASE_APP_ID/,
  );
});
