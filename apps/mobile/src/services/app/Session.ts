import { atom, type ReadableAtom } from 'nanostores';

import type { PlatformAdapters } from '@/platform';
import { AttachmentApi, DeviceApi, RelayConnection, type ConnectionStatus } from '@/relay';
import { KeyStore, LocalDatabase, type FinalEnvelope, type SecureItems } from '@/storage';

import { EnvelopeQueue } from '../inbox/EnvelopeQueue';
import type { MediaSelection } from '../media/MediaSelection';
import type { UnsavedRecordingStore } from '../media/VoiceRecorder';
import { NotificationService } from '../notifications/NotificationService';
import { PairingService, type SealedPairing } from '../pairing';
import { runOnAbort } from '../shared/runOnAbort';
import { Conversation } from './Conversation';
import type { Identity } from './identity';

const BACKGROUND_SEND_TIMEOUT_MS = 30_000;

export interface SessionOptions {
  adapters: PlatformAdapters;
  relayUrl: string;
  secureItems: SecureItems;
  identity: Identity;
  mediaSelection: MediaSelection;
  unsavedRecording: UnsavedRecordingStore;
  resetDevice: () => Promise<void>;
  eraseDevice: (finalEnvelope?: FinalEnvelope) => Promise<void>;
}

/** Everything that exists only while the local store is open. */
export class Session {
  readonly connectionStatus: ReadableAtom<ConnectionStatus>;
  readonly notifications: NotificationService;
  readonly pairing: PairingService;
  /** Non-null from the moment that the pairing succeeds. */
  readonly conversation = atom<Conversation | null>(null);

  private readonly relay: RelayConnection;
  private readonly envelopeQueue: EnvelopeQueue;
  private readonly stopController = new AbortController();

  private constructor(
    private readonly options: SessionOptions,
    private readonly database: LocalDatabase,
  ) {
    const { adapters, relayUrl, secureItems, identity, resetDevice } = options;
    const { clock, networkMonitor, nativeCrypto } = adapters;
    const { credentials, storeKey } = identity;

    this.notifications = new NotificationService(
      adapters,
      new DeviceApi(relayUrl, credentials),
      database,
      this.stopController.signal,
    );
    this.relay = new RelayConnection({
      relayUrl,
      accessToken: credentials.accessToken,
      registerDevice: () => this.notifications.registerDevice(),
      networkMonitor,
      clock,
    });
    this.connectionStatus = this.relay.status;
    this.envelopeQueue = new EnvelopeQueue(this.relay);
    this.pairing = new PairingService({
      relay: this.relay,
      database,
      keyStore: new KeyStore(secureItems, storeKey),
      deviceId: credentials.deviceId,
      nativeCrypto,
      clock,
      resetDevice,
    });
  }

  static async open(options: SessionOptions): Promise<Session> {
    const { adapters, identity } = options;
    const database = await LocalDatabase.open(adapters.sqlDatabase, identity.storeKey);
    const session = new Session(options, database);
    try {
      await session.start();
    } catch (error) {
      await session.close();
      throw error;
    }
    return session;
  }

  /** Saves a recording in progress as a draft, and gives unsent messages up to `timeoutMs`. */
  async finishPendingWork(timeoutMs: number): Promise<void> {
    const conversation = this.conversation.get();
    if (!conversation) return;
    const sending = new Promise<void>((resolve) => {
      const cancelTimeout = this.options.adapters.clock.startTimer(resolve, timeoutMs);
      void conversation.waitUntilSent().then(cancelTimeout).then(resolve);
    });
    await Promise.all([conversation.voiceRecorder.interruptRecording(), sending]);
  }

  async close(): Promise<void> {
    this.stopController.abort();
    this.pairing.stop();
    this.relay.stop();
    await this.conversation.get()?.voiceRecorder.interruptRecording();
    await this.database.close();
  }

  private async start(): Promise<void> {
    await this.pairing.start();
    this.notifications.start();
    runOnAbort(this.stopController.signal, [
      this.pairing.state.subscribe((state) => {
        if ('pairing' in state) this.openConversation(state.pairing);
      }),
      this.options.adapters.appStateMonitor.visibility.subscribe((visibility) => {
        if (visibility === 'background') void this.disconnectAfterFlush();
        else this.relay.start();
      }),
    ]);
  }

  private openConversation(pairing: SealedPairing): void {
    if (this.conversation.get()) return;
    const { adapters, relayUrl, identity, mediaSelection, unsavedRecording, eraseDevice } =
      this.options;
    const { database, relay, envelopeQueue } = this;
    const context = {
      pairing,
      database,
      relay,
      attachmentApi: new AttachmentApi(relayUrl, identity.credentials.accessToken),
      adapters,
      clock: adapters.clock,
      stopSignal: this.stopController.signal,
    };
    this.conversation.set(
      new Conversation(context, { envelopeQueue, mediaSelection, unsavedRecording, eraseDevice }),
    );
  }

  /** The relay pushes at once to a disconnected phone, so the socket closes in the background. */
  private async disconnectAfterFlush(): Promise<void> {
    await this.finishPendingWork(BACKGROUND_SEND_TIMEOUT_MS);
    if (this.options.adapters.appStateMonitor.visibility.get() === 'background') this.relay.stop();
  }
}
