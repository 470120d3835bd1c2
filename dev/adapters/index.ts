export { FakeDevice } from './FakeDevice';
export type { Faults } from './faults';
export type { StorageEntry } from './keyValueStore';
