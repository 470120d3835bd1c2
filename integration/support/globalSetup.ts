import bundleRelay from './bundleRelay';
import { registerCleanup } from './cleanup';
import { startRelayProcess } from './relayProcess';

export default async function startSharedRelay(): Promise<void> {
  await bundleRelay();
  const relay = await startRelayProcess();
  registerCleanup(() => relay.stop());
  await relay.disableSynchronousCommit();
  process.env.SHARED_RELAY_URL = relay.url;
  process.env.SHARED_RELAY_DATABASE_URL = relay.databaseUrl;
}
