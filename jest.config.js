// These packages publish only ES modules or untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'expo',
  '@expo',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
    transform: { '\\.m?js$': ['babel-jest', { caller: { name: 'jest', isServer: true } }] },
  };
}

function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/components/**/*.test.js'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.js$'] : [],
    resolver: '<rootDir>/__tests__/components/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/components/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('integration'),
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
