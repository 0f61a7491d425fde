const path = require('node:path');

const { version } = require('../package.json');

module.exports = {
  name: 'Nextmost',
  slug: 'nextmost-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  // Expo resolves a relative favicon path from the working directory, not from this file.
  web: { favicon: path.join(__dirname, '../assets/logo.png') },
};
