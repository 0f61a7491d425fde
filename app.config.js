const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { version } = require('./package.json');

const APP_ID = 'com.nextmost.app';

function assertEnvironmentComplete() {
  const example = parseEnv(readFileSync(path.join(__dirname, '.env.example'), 'utf8'));
  const missingNames = Object.keys(example).filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
}

// The plugin refuses to run without a client ID, and `npm run build` has to work without one.
function getGoogleSignInPlugins() {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

// An installable build without its settings would crash at launch.
if (process.env.EAS_BUILD) assertEnvironmentComplete();

module.exports = {
  name: 'Nextmost',
  slug: 'nextmost',
  version,
  scheme: 'nextmost',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring back a stale session and stale pending changes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#336B4A',
    },
    // The project template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F5F7F3',
        dark: { image: './assets/splash.png', backgroundColor: '#101311' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { megabytes: 512 }],
    ...getGoogleSignInPlugins(),
  ],
};
