const { version } = require('../package.json');

module.exports = {
  name: 'Nextmost',
  slug: 'nextmost-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { favicon: '../assets/logo.png' },
};
