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
            // Checkouts share Metro's cache, so the output must hold no absolute path.
            alias: {'@': './src'},
            cwd: __dirname,
            extensions: ['.ts', '.tsx', '.json'],
          },
        ],
      ],
    },
  ],
};
