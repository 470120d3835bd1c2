export { runCleanups } from './cleanup';
export * from './pairingSteps';
export { startRelayProcess, type RelayProcess } from './relayProcess';
export type { PacketFilter } from './RelayProxy';
export type { Payload } from './SocketTunnel';
export { createClient, type TestClient } from './TestClient';
export { waitUntil } from './waitUntil';
export * from './messagingSteps';
