const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'lucide-react-native',
  'nanoid',
  'react-native',
];

const PLATFORM_INDEPENDENT_TESTS = ['data', 'domain', 'i18n', 'services'].map(
  directory => `<rootDir>/src/${directory}/`,
);

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/**/*.test.js',
      '<rootDir>/test/acceptance/**/*.test.js',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.mp3$': '<rootDir>/test/support/clipTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    createPlatformProject('android'),
    {
      ...createPlatformProject('ios'),
      testPathIgnorePatterns: PLATFORM_INDEPENDENT_TESTS,
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/scripts/**/*.test.js',
        '<rootDir>/test/assets/**/*.test.js',
        '<rootDir>/test/phone/**/*.test.js',
      ],
    },
  ],
};
