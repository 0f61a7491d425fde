const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Like Metro, prefers a package's "react-native" entry. Worklets compile only from that source. */
function preferNativeEntry(packageJson) {
  const nativeEntry = packageJson['react-native'];
  return typeof nativeEntry === 'string' ? { ...packageJson, main: nativeEntry } : packageJson;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: preferNativeEntry });
