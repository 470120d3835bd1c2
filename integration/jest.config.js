const nodeConfig = require('../jest.node.config');

module.exports = {
  ...nodeConfig,
  setupFilesAfterEnv: ['<rootDir>/support/jest.setup.ts'],
  testTimeout: 60_000,
  // Global lookups are slow in Jest's sandbox, and the handshake uses these in its inner loops.
  sandboxInjectedGlobals: ['BigInt', 'Math', 'Number', 'Uint8Array'],
};
