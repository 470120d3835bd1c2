export default {
  roots: ['<rootDir>/tests'],
  // Compiles to CommonJS: in Jest's ES module mode, V8 recompiles every package for each test file.
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Imports name the compiled `.js` file, as Node's ES modules require.
  moduleNameMapper: { '^(\\.{1,2}/.*)\\.js$': '$1' },
  // Global lookups are slow in Jest's sandbox, and Drizzle uses these in loops.
  sandboxInjectedGlobals: ['Array', 'Object'],
  testTimeout: 30_000,
};
