const NATIVE_ONLY_PACKAGES = [
  '@mhpdev/react-native-speech',
  '@react-native-camera-roll/*',
  '@react-native-community/*',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
];

const devImports = {
  group: ['**/dev/**', '@dev/**'],
  message: 'Entry points pass fakes in.',
};
const nativeImports = {
  group: [...NATIVE_ONLY_PACKAGES, '**/adapters/**', '**/specs/**'],
  message: 'Use a service. Only src/adapters imports native modules.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      patterns,
      paths: [
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'The barrel adds 1.9 MB. Import lucide-react-native/icons/<name>.',
        },
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message:
            'A native dialog would cover an incoming SOS. Use Sheet or useConfirm.',
        },
      ],
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  ignorePatterns: ['/src/api/generated', '/android', '/ios', '/build'],
  rules: {
    curly: 'error',
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports(devImports, nativeImports),
    },
    {
      files: ['src/adapters/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports(devImports),
    },
  ],
};
