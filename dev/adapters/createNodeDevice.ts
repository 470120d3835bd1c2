import initSqlJs from 'sql.js';

import { createMemoryDevice } from './createMemoryDevice';
import type { FakeDevice } from './FakeDevice';

export function createNodeDevice(): FakeDevice {
  return createMemoryDevice(() => initSqlJs());
}
