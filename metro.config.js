const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');
const {withNativeWind} = require('nativewind/metro');

const serverDirectory = path.join(__dirname, 'server', path.sep);

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Keeps Metro from watching the server's packages and tile cache.
  resolver: {blockList: new RegExp(`^${escapeStringRegexp(serverDirectory)}`)},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // tailwind.config.js sizes type for a 16 px rem; NativeWind defaults to 14.
  inlineRem: 16,
  // tsconfig.json already lists NativeWind's types.
  disableTypeScriptGeneration: true,
});
