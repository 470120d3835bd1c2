const path = require('node:path');

/** Base configuration of the suites that run without React Native. */
module.exports = {
  testEnvironment: require.resolve('./apps/mobile/test-support/SharedLibrariesEnvironment.js'),
  setupFiles: [require.resolve('./apps/mobile/test-support/setupSharedLibraries.ts')],
  moduleNameMapper: { '^@/(.*)$': path.join(__dirname, 'apps/mobile/src/$1') },
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages publish ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|nanostores|nanoevents)/)'],
};
