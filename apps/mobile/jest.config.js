const nodeConfig = require('../../jest.node.config');

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  '@?nanostores',
  'nanoevents',
  'rn-emoji-keyboard',
  'uuid',
];

/** Component tests run on both platforms, except `*.android.test.tsx`. */
function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: nodeConfig.moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test-support/setupComponentTests.ts'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    { ...nodeConfig, displayName: 'core', testMatch: ['<rootDir>/src/**/*.test.ts'] },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
