import bundleRelay from './bundleRelay';
import { registerCleanup } from './cleanup';
import type { RelayUrls } from './relay';
import { startRelayProcess } from './relayProcess';

export default async function startSharedRelays(config: { maxWorkers: number }): Promise<void> {
  await bundleRelay();
  const relayUrls: RelayUrls[] = [];
  while (relayUrls.length < config.maxWorkers) {
    const relay = await startRelayProcess();
    registerCleanup(() => relay.stop());
    await relay.disableSynchronousCommit();
    relayUrls.push({ url: relay.url, databaseUrl: relay.databaseUrl });
  }
  process.env.WORKER_RELAY_URLS = JSON.stringify(relayUrls);
}
