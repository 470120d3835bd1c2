export { FakeDevice } from './FakeDevice';
export { GRANTED_PERMISSIONS, type PermissionStatuses } from './FakePermissions';
export type { Faults } from './faults';
export type { StorageEntry } from './keyValueStore';
export type { MediaCodec, MediaFile } from './media/mediaBackend';
export { createScriptedCodec, createScriptedMicrophone } from './media/scriptedMedia';
