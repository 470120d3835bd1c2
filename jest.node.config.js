const path = require('node:path');

/** Base configuration of the suites that run without React Native. */
module.exports = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': path.join(__dirname, 'apps/mobile/src/$1') },
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages publish ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|nanostores|nanoevents)/)'],
  // Global lookups are slow in Jest's sandbox, and the cryptography and Drizzle use these in loops.
  sandboxInjectedGlobals: [
    'Array',
    'BigInt',
    'Float64Array',
    'Math',
    'Number',
    'Object',
    'Uint8Array',
  ],
};
