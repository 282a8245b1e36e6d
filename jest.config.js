const { transformIgnorePatterns: expoIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, in addition to those that jest-expo already transforms. */
const ES_MODULE_PACKAGES = ['@notifee', '@shopify/flash-list', 'fractional-indexing', 'uuid'];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: expoIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupNativeModules.ts', '<rootDir>/src/testing/setupCleanup.ts'],
    testMatch: ['<rootDir>/{src,dev,watch}/**/*.test.tsx', '<rootDir>/{src,watch}/**/native/**/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    { ...sharedOptions, displayName: 'domain', testMatch: ['<rootDir>/domain/**/*.test.ts'] },
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,watch,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
