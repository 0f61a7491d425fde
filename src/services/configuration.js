/** Returns the build's settings. Throws an error that names every missing variable. */
export function readConfiguration() {
  // Expo inlines a variable only where it is spelled out as `process.env.NAME`.
  const variables = {
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    APPLE_REDIRECT_URI: process.env.EXPO_PUBLIC_APPLE_REDIRECT_URI,
  };

  const missingNames = Object.keys(variables)
    .filter((name) => !variables[name])
    .map((name) => `EXPO_PUBLIC_${name}`);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebase: {
      apiKey: variables.FIREBASE_API_KEY,
      projectId: variables.FIREBASE_PROJECT_ID,
      appId: variables.FIREBASE_APP_ID,
    },
    google: {
      webClientId: variables.GOOGLE_WEB_CLIENT_ID,
      iosClientId: variables.GOOGLE_IOS_CLIENT_ID,
    },
    apple: { servicesId: variables.APPLE_SERVICES_ID, redirectUri: variables.APPLE_REDIRECT_URI },
  };
}
