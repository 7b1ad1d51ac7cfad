// Each layer may import only from the layers that follow it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['theme', 'i18n', 'assets'],
  ['domain'],
  ['data'],
].map(directories => directories.map(directory => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const ADAPTED_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-*',
  'react-native-linear-gradient',
  'react-native-sound',
];

const lucideBarrel = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB.',
};

const textPrimitives = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Vibration', 'Alert'],
  message: 'Use AppText, AppTextInput, the vibration adapter or Dialog.',
};

const COLOR_PATTERN = '/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  env: { es2022: true },
  globals: {
    performance: 'readonly',
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
  },
  ignorePatterns: ['/android/', '/ios/', '/build/', '/dev/dist/', '!.*.js'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: [...LAYERS.flat(), './src/App.js'],
            from: './src/native',
            message: 'Adapters come in through the props of App.',
          },
          {
            target: ['./src', './index.js'],
            from: ['./dev', './test', './scripts'],
            message: 'The phone bundle holds nothing from this directory.',
          },
        ],
      },
    ],
    'no-restricted-imports': ['error', { paths: [lucideBarrel] }],
    // A hint on every tile would double what a screen reader says.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      excludedFiles: ['src/native/**', '*.test.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [lucideBarrel, textPrimitives],
            patterns: ADAPTED_LIBRARIES,
          },
        ],
      },
    },
    {
      files: ['src/domain/**/*.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              'react*',
              '@react*',
              'expo*',
              'styled-components*',
              'zustand*',
            ],
          },
        ],
      },
    },
    {
      files: ['src/**/*.js'],
      excludedFiles: ['src/theme/**', '*.test.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
            message: 'Colour literals belong in src/theme.',
          },
          {
            selector:
              'JSXElement > JSXExpressionContainer > Literal[value=" "]',
            message: 'On a phone, a space outside Text is an error.',
          },
        ],
      },
    },
    {
      files: ['test/**', '*.test.js'],
      env: { jest: true, node: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
    { files: ['scripts/**', '*.config.js'], env: { node: true } },
    {
      files: ['dev/**', 'test/browser/**', 'scripts/benchmark/**'],
      env: { browser: true },
    },
  ],
};
