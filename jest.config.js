process.env.EXPO_PUBLIC_API_URL = 'http://api.test';
// Keeps Node's fetch classes, which jest-expo otherwise replaces with stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rn-primitives',
  '@formatjs',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mock-libraries.ts',
      '<rootDir>/test/support/reset-state.ts',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The entry point that Metro selects. Babel cannot find the worklets in the CommonJS build.
      'gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
    clearMocks: true,
  })),
};
