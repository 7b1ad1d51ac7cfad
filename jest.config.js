const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'lucide-react-native',
  'nanoid',
  'react-native',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
];

function createPlatformProject(platform, acceptanceSuites) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/{components,hooks,native,screens}/**/*.test.js',
      `<rootDir>/test/acceptance/${acceptanceSuites}.test.js`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/limitStackTraces.js'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.mp3$': '<rootDir>/test/support/clipTransformer.js',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120000,
  projects: [
    createPlatformProject('android', '*'),
    // The acceptance checks, and the suites whose behaviour depends on the platform.
    createPlatformProject(
      'ios',
      '{acceptanceChecks*,accessibility,impairedTouch,phraseEditor,soundCheck,systemBack}',
    ),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/{domain,i18n,services,theme}/**/*.test.js',
        '<rootDir>/{scripts,test/assets,test/phone}/**/*.test.js',
      ],
      transformIgnorePatterns,
    },
  ],
};
