/** Defined by SharedLibrariesEnvironment. */
declare function requireOutsideSandbox(moduleName: string): unknown;

/**
 * Loaded once for each worker. In Jest's sandbox, V8 would compile and optimize them again for each
 * test file. Fake timers do not apply to them, and their errors fail `instanceof Error`.
 */
const SHARED_LIBRARIES = [
  '@noble/curves/abstract/curve.js',
  '@noble/curves/ed25519.js',
  '@noble/curves/utils.js',
  '@noble/hashes/argon2.js',
  '@noble/hashes/hkdf.js',
  '@noble/hashes/hmac.js',
  '@noble/hashes/sha2.js',
  '@noble/hashes/utils.js',
  '@noble/post-quantum/hybrid.js',
  '@scure/base',
  'drizzle-orm',
  'drizzle-orm/sqlite-core',
  'drizzle-orm/sqlite-proxy',
  'es-toolkit',
  'es-toolkit/compat/isMatch',
  'fast-check',
  'libsodium-wrappers-sumo',
  'pg',
  'socket.io-client',
  'sql.js',
  'tweetnacl',
  'uuid',
  'ws',
  'zod',
];

for (const moduleName of SHARED_LIBRARIES) {
  jest.doMock(moduleName, () => requireOutsideSandbox(moduleName));
}
