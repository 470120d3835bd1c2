const nodeConfig = require('../../jest.node.config');

/** These packages publish Flow, TypeScript, JSX or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?nanostores',
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  'nanoevents',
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
    transform: { '\\.[jt]sx?$': ['<rootDir>/test-support/componentTransformer.js', { platform }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
    // With real timers, a busy machine can time out a query or turn a press into a long press.
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/test-support/setupComponentTests.ts'],
  };
}

module.exports = {
  // With a cold cache, the first test of a screen also compiles the modules that it imports lazily.
  testTimeout: 120_000,
  projects: [
    { ...nodeConfig, displayName: 'core', testMatch: ['<rootDir>/src/**/*.test.ts'] },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
