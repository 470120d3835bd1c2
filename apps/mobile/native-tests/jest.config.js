const nodeConfig = require('../../../jest.node.config');

module.exports = { ...nodeConfig, testTimeout: 600_000 };
