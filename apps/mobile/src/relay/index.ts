export { AttachmentApi } from './AttachmentApi';
export { DeviceApi, type DeviceCredentials } from './DeviceApi';
export * from './events';
export { isFinalRefusal } from './httpClient';
export { RelayConnection, REQUEST_TIMEOUT_MS, type ConnectionStatus } from './RelayConnection';
export { computeRetryDelayMs } from './retryDelay';
export { waitForValue } from './waiting';
