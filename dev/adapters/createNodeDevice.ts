import initSqlJs from 'sql.js';

import { createMemoryDevice } from './createMemoryDevice';
import type { FakeDevice } from './FakeDevice';
import { deriveLowCostArgon2id } from './sodiumCrypto';

export function createNodeDevice(): FakeDevice {
  const device = createMemoryDevice(() => initSqlJs());
  device.deriveArgon2id = deriveLowCostArgon2id;
  return device;
}
