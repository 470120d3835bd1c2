const nodeConfig = require('../../jest.node.config');

/** These packages need Expo's Babel preset, for Flow, codegen or the platform constant. */
const BABEL_PACKAGES = ['@?react-native', '@?expo'];

/** These packages need only their ES modules and JSX compiled, which SWC does far faster. */
const SWC_PACKAGES = [
  '@noble',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  '@?nanostores',
  'nanoevents',
  'react-native-reanimated',
  'uuid',
];

const SWC_OPTIONS = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'ecmascript', jsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
};

/** Component tests run on both platforms, except `*.android.test.tsx`. */
function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: nodeConfig.moduleNameMapper,
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')})/.+\\.js$`]: ['@swc/jest', SWC_OPTIONS],
      // `engine` selects the transforms of the phone's bundle, which are fewer than the default.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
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
