const { TestEnvironment } = require('jest-environment-node');

/** Jest's Node environment, with the worker's own `require` for `setupSharedLibraries.ts`. */
module.exports = class SharedLibrariesEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.requireOutsideSandbox = require;
  }
};
