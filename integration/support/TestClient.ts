import { AppService, type AppState, type Conversation, type Session } from '@/services';
import { createSecureItems } from '@/storage';

import { createNodeDevice } from '../../dev/adapters/createNodeDevice';
import { registerCleanup } from './cleanup';
import type { Relay } from './relay';
import { RelayProxy } from './RelayProxy';
import { waitUntil } from './waitUntil';

/** The app's real services on a simulated phone, connected to the relay through `proxy`. */
export class TestClient {
  readonly device = createNodeDevice();
  readonly secureItems = createSecureItems(this.device.secureStorage);

  private runningApp: AppService | null = null;

  constructor(
    readonly proxy: RelayProxy,
    private readonly proxyUrl: string,
  ) {}

  get app(): AppService {
    if (!this.runningApp) throw new Error('app is not running: call launch()');
    return this.runningApp;
  }

  get status(): AppState['status'] {
    return this.app.state.get().status;
  }

  get session(): Session {
    const state = this.app.state.get();
    if (state.status !== 'ready') throw new Error(`app status is ${state.status}, expected ready`);
    return state.session;
  }

  get pairing(): Session['pairing'] {
    return this.session.pairing;
  }

  get conversation(): Conversation {
    const conversation = this.session.conversation.get();
    if (!conversation) throw new Error('conversation is null: the client is not paired');
    return conversation;
  }

  /** Starts a new process on the same storage. It does not wait for a connection. */
  async launch(): Promise<void> {
    const adapters = this.device.createAdapters();
    this.runningApp = new AppService({ adapters, relayUrl: this.proxyUrl });
    await this.runningApp.launch();
  }

  kill(): void {
    this.device.kill();
    this.runningApp = null;
  }

  async relaunch(): Promise<void> {
    this.kill();
    await this.launch();
  }

  async goOffline(): Promise<void> {
    this.device.isConnected.set(false);
    await waitUntil(() => this.session.connectionStatus.get() === 'offline');
  }

  async goOnline(): Promise<void> {
    this.device.isConnected.set(true);
    await this.waitForConnection();
  }

  async waitForConnection(): Promise<void> {
    await waitUntil(() => this.session.connectionStatus.get() === 'connected');
  }
}

/** Returns a client with empty storage, whose app is not running. `runCleanups` ends it. */
export async function createStoppedClient(relay: Relay): Promise<TestClient> {
  const proxy = new RelayProxy(relay.url);
  const client = new TestClient(proxy, await proxy.start());
  registerCleanup(async () => {
    client.kill();
    await proxy.stop();
  });
  return client;
}

/** Returns a connected client with a new identity. `runCleanups` ends it. */
export async function createClient(relay: Relay): Promise<TestClient> {
  const client = await createStoppedClient(relay);
  await client.launch();
  await client.app.createIdentity();
  await client.waitForConnection();
  return client;
}
