const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // tailwind.config.js sizes type for a 16 px rem; NativeWind defaults to 14.
  inlineRem: 16,
  // tsconfig.json already lists NativeWind's types.
  disableTypeScriptGeneration: true,
});
