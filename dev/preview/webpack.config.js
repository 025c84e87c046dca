const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const EXTENSIONS = ['.tsx', '.ts', '.js', '.mjs', '.json'];

// These packages publish JSX, Flow types or uncompiled worklets.
const UNTRANSPILED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
];

const babelRule = {
  test: /\.(tsx?|js)$/,
  exclude: {
    and: [/node_modules/],
    not: UNTRANSPILED_PACKAGES.map(name =>
      path.join(ROOT_DIRECTORY, 'node_modules', name),
    ),
  },
  loader: 'babel-loader',
  options: {
    configFile: false,
    sourceType: 'unambiguous',
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          disableImportExportTransform: true,
          enableBabelRuntime: false,
          useTransformReactJSXExperimental: true,
        },
      ],
      'nativewind/babel',
    ],
    plugins: require('../../babel.config').plugins,
  },
};

/** `webpack serve` takes `--env serverUrl=URL`. A plain build is what the e2e tests load. */
module.exports = ({WEBPACK_SERVE: isServing = false, serverUrl}) => ({
  name: isServing ? 'serve' : 'build',
  mode: 'development',
  context: ROOT_DIRECTORY,
  entry: ['./global.css', './dev/preview/phone.css', './dev/preview/main.tsx'],
  output: {path: path.join(ROOT_DIRECTORY, 'build/preview'), pathinfo: false},
  devtool: isServing && 'cheap-module-source-map',
  cache: {type: 'filesystem'},
  // An edit then rewrites only the small chunk.
  optimization: {splitChunks: {chunks: 'all'}},
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  module: {
    rules: [
      {
        // Selects the browser code that each library publishes. src/ has no such files.
        test: /\.m?js$/,
        include: /node_modules/,
        resolve: {
          extensions: ['.web.js', ...EXTENSIONS],
          fullySpecified: false,
        },
      },
      babelRule,
      {test: /\.css$/, use: ['style-loader', 'css-loader']},
      {
        include: path.join(ROOT_DIRECTORY, 'global.css'),
        loader: 'postcss-loader',
        options: {postcssOptions: {plugins: ['tailwindcss']}},
      },
      {test: /\.(png|woff2)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new DefinePlugin({__DEV__: true}),
    new HtmlWebpackPlugin({
      template: './dev/preview/index.html',
      inject: false,
    }),
    new HtmlWebpackPlugin({
      template: './dev/preview/phone.html',
      filename: 'phone.html',
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    hot: false,
    static: false,
    proxy: [{context: ['/dev'], target: serverUrl, ws: true}],
  },
});
