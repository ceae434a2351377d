const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Packages that publish JSX, Flow or worklets. */
const UNTRANSPILED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-css-interop',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-root-siblings',
  'react-native-root-toast',
  'react-native-worklets',
];

const transpiledPaths = [
  'App.tsx',
  'dev',
  'src',
  'test',
  ...UNTRANSPILED_PACKAGES.map(name => `node_modules/${name}`),
].map(relativePath => path.join(PROJECT_DIRECTORY, relativePath));

/** @returns {import('webpack').Configuration} */
module.exports = ({apiUrl = 'http://127.0.0.1:3000'}) => ({
  mode: 'development',
  context: PROJECT_DIRECTORY,
  entry: './dev/preview/main.tsx',
  stats: 'minimal',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries keep their browser implementations in `.web` files.
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '...'],
  },
  module: {
    rules: [
      {
        // React Native libraries omit extensions and call `require` in ES modules.
        test: /\.m?js$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {
        test: /\.[jt]sx?$/,
        include: transpiledPaths,
        loader: 'babel-loader',
        options: {cacheDirectory: true, cacheCompression: false},
      },
      {test: /\.css$/, use: ['style-loader', 'css-loader']},
      {
        test: path.join(PROJECT_DIRECTORY, 'global.css'),
        loader: 'postcss-loader',
        options: {postcssOptions: {plugins: ['tailwindcss']}},
      },
      {test: /\.png$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    // Globals that React Native defines.
    new DefinePlugin({
      __DEV__: true,
      'process.env': JSON.stringify({NODE_ENV: 'development'}),
    }),
  ],
  watchOptions: {ignored: '**/node_modules'},
  devServer: {
    host: '127.0.0.1',
    hot: false,
    compress: false,
    static: false,
    proxy: [{context: ['/api'], target: apiUrl, pathRewrite: {'^/api': ''}}],
  },
});
