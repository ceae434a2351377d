const path = require('node:path');

module.exports = {
  // The NativeWind preset also adds Reanimated's worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  overrides: [
    {
      exclude: filename => Boolean(filename?.includes('node_modules')),
      plugins: [
        [
          'module-resolver',
          {
            alias: {'@': path.join(__dirname, 'src')},
            extensions: ['.ts', '.tsx', '.json'],
          },
        ],
      ],
    },
  ],
};
