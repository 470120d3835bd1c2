const nodeConfig = require('../jest.node.config');

module.exports = {
  ...nodeConfig,
  setupFilesAfterEnv: ['<rootDir>/support/jest.setup.ts'],
  testTimeout: 60_000,
};
