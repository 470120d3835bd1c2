import bundleRelay from './bundleRelay';
import { registerCleanup } from './cleanup';
import { startRelayProcess } from './relayProcess';

export default async function startSharedRelays(config: { maxWorkers: number }): Promise<void> {
  await bundleRelay();
  for (let workerId = 1; workerId <= config.maxWorkers; workerId++) {
    const relay = await startRelayProcess();
    registerCleanup(() => relay.stop());
    await relay.disableSynchronousCommit();
    process.env[`RELAY_URL_${workerId}`] = relay.url;
    process.env[`RELAY_DATABASE_URL_${workerId}`] = relay.databaseUrl;
  }
}
