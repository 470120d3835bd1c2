export { FakeDevice } from './FakeDevice';
export type { PermissionStatuses } from './FakePermissions';
export type { Faults } from './faults';
export type { StorageEntry } from './keyValueStore';
