import { atom } from 'nanostores';

import type {
  AppVisibility,
  PlatformAdapters,
  PrivateFiles,
  SqlDatabase,
  SqlValue,
} from '@/platform';

import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakePrivateFiles } from './FakePrivateFiles';
import { FakeProcess } from './FakeProcess';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSqlDatabase, type FakeDatabaseOptions } from './FakeSqlDatabase';
import { FakeTemporaryFiles } from './FakeTemporaryFiles';
import { createFaults } from './faults';
import type { KeyValueStore, StorageEntry } from './keyValueStore';
import { FakeAudioRecorder } from './media/FakeAudioRecorder';
import { FakeMediaPicker } from './media/FakeMediaPicker';
import { FakeMediaProcessor } from './media/FakeMediaProcessor';
import type { MediaBackend } from './media/mediaBackend';
import { waitUntilFalse } from './media/waitUntilFalse';
import { decryptChunk, deriveArgon2id, encryptChunk } from './sodiumCrypto';
import { showSystemPrompt } from './systemPrompt';

interface FakeDeviceOptions extends FakeDatabaseOptions {
  media: MediaBackend;
}

/** A simulated phone. Its storage, clock, network and faults outlive each launch of the app. */
export class FakeDevice {
  readonly isConnected = atom(true);
  readonly visibility = atom<AppVisibility>('active');
  /** True from `createAdapters()` until the next kill. */
  readonly isRunning = atom(false);
  readonly clock = new FakeClock();
  readonly faults = createFaults();
  readonly secureStorage: FakeSecureStorage;
  readonly privateFiles: FakePrivateFiles;
  readonly temporaryFiles: FakeTemporaryFiles;
  readonly mediaPicker: FakeMediaPicker;
  readonly mediaProcessor: FakeMediaProcessor;
  readonly audioRecorder: FakeAudioRecorder;
  readonly biometrics: FakeBiometrics;
  readonly permissions: FakePermissions;
  readonly notifications = new FakeNotifications(() => this.canDisplayNotifications());
  /** Two devices can pair only if they use the same function. */
  deriveArgon2id = deriveArgon2id;

  private readonly store: KeyValueStore;
  private readonly database: FakeSqlDatabase;
  private process: FakeProcess | null = null;
  private durableWriteCount = 0;
  private killAtWriteCount: number | null = null;

  constructor({ media, ...options }: FakeDeviceOptions) {
    const onDurableWrite = () => this.countDurableWrite();
    const showPrompt = () => showSystemPrompt(this.visibility);
    this.store = options.store;
    this.biometrics = new FakeBiometrics(options.store, showPrompt, onDurableWrite);
    this.permissions = new FakePermissions(showPrompt);
    this.secureStorage = new FakeSecureStorage(options.store, this.faults, onDurableWrite);
    this.database = new FakeSqlDatabase(options, this.faults, onDurableWrite);
    this.privateFiles = new FakePrivateFiles(options.store, this.faults, onDurableWrite);
    this.temporaryFiles = new FakeTemporaryFiles(
      options.store,
      media.uriRegistry,
      this.faults,
      onDurableWrite,
    );
    this.mediaPicker = new FakeMediaPicker(media.chooseFiles, this.temporaryFiles, this.visibility);
    this.mediaProcessor = new FakeMediaProcessor(media.codec, this.temporaryFiles);
    this.audioRecorder = new FakeAudioRecorder(media.microphone, this.temporaryFiles);
  }

  /** Writes and deletions of keys, items and files, and commits that wrote, over all launches. */
  get writeCount(): number {
    return this.durableWriteCount;
  }

  /** Starts a process and returns its adapters. A process that is still running is killed. */
  createAdapters(): PlatformAdapters {
    this.kill();
    const process = new FakeProcess();
    this.process = process;
    this.isRunning.set(true);
    return {
      secureStorage: {
        getItem: process.bindFunction((key) => this.secureStorage.getItem(key)),
        setItem: process.bindFunction((key, value) => this.secureStorage.setItem(key, value)),
        deleteItem: process.bindFunction((key) => this.secureStorage.deleteItem(key)),
      },
      sqlDatabase: bindSqlDatabase(process, this.database),
      privateFiles: bindPrivateFiles(process, this.privateFiles),
      temporaryFiles: this.temporaryFiles.createAdapter(process),
      nativeCrypto: {
        deriveArgon2id: process.bindFunction(async (password, salt, parameters) => {
          await waitUntilFalse(this.faults.isKeyDerivationStalled);
          return this.deriveArgon2id(password, salt, parameters);
        }),
        encryptChunk: process.bindFunction(encryptChunk),
        decryptChunk: process.bindFunction(decryptChunk),
      },
      biometrics: {
        getEnrolledType: process.bindFunction(() => this.biometrics.getEnrolledType()),
        writeKey: process.bindFunction((key) => this.biometrics.writeKey(key)),
        readKey: process.bindFunction(() => this.biometrics.readKey()),
        deleteKey: process.bindFunction(() => this.biometrics.deleteKey()),
      },
      permissions: {
        getStatus: process.bindFunction((name) => this.permissions.getStatus(name)),
        requestPermission: process.bindFunction((name) => this.permissions.requestPermission(name)),
        openSystemSettings: process.bindFunction(() => this.permissions.openSystemSettings()),
      },
      notifications: {
        getPushToken: process.bindFunction(() => this.notifications.getPushToken()),
        onPushToken: (listener) =>
          process.bindSubscription(this.notifications.onPushToken(listener)),
        clearNotifications: process.bindFunction(() => this.notifications.clearNotifications()),
      },
      mediaPicker: this.mediaPicker.createAdapter(process),
      mediaProcessor: this.mediaProcessor.createAdapter(process),
      audioRecorder: this.audioRecorder.createAdapter(process),
      // The simulated phone has no headphones.
      audioOutputMonitor: { onHeadphonesDisconnected: () => () => {} },
      networkMonitor: { isConnected: process.bindNetwork(this.isConnected) },
      appStateMonitor: { visibility: process.bindAtom(this.visibility) },
      clock: process.bindClock(this.clock),
    };
  }

  /**
   * Ends the process without notice: calls to its adapters never settle or take effect, its timers
   * are cancelled, its network atom turns false, and its open transaction is rolled back.
   */
  kill(): void {
    if (!this.process) return;
    this.process.kill();
    this.process = null;
    this.killAtWriteCount = null;
    void this.database.closeConnection();
    this.isRunning.set(false);
  }

  /** Kills the process once `count` more writes are durable, before the last one resolves. */
  killAfterWrites(count: number): void {
    if (count === 0) this.kill();
    else this.killAtWriteCount = this.durableWriteCount + count;
  }

  queryDatabase(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    return this.database.queryOpenConnection(sql, parameters);
  }

  /**
   * Everything at rest: `database`, `biometric-key`, and each `secure-storage/<key>`,
   * `private/<path>` and `temporary/<uri>`.
   */
  async readStorage(): Promise<StorageEntry[]> {
    await this.database.flushFile();
    return this.store.entries();
  }

  /** Kills the process and replaces everything at rest. An empty list is a factory reset. */
  async replaceStorage(entries: StorageEntry[]): Promise<void> {
    this.kill();
    for (const [key] of await this.store.entries()) await this.store.delete(key);
    for (const [key, value] of entries) await this.store.set(key, value);
  }

  private canDisplayNotifications(): boolean {
    const isInForeground = this.isRunning.get() && this.visibility.get() !== 'background';
    return !isInForeground && this.permissions.statuses.get().notifications === 'granted';
  }

  private countDurableWrite(): void {
    this.durableWriteCount += 1;
    if (this.durableWriteCount === this.killAtWriteCount) this.kill();
  }
}

function bindPrivateFiles(process: FakeProcess, files: PrivateFiles): PrivateFiles {
  return {
    writeFile: process.bindFunction((path, bytes) => files.writeFile(path, bytes)),
    readFile: process.bindFunction((path) => files.readFile(path)),
    listDirectory: process.bindFunction((path) => files.listDirectory(path)),
    deleteDirectory: process.bindFunction((path) => files.deleteDirectory(path)),
  };
}

function bindSqlDatabase(process: FakeProcess, database: SqlDatabase): SqlDatabase {
  return {
    exists: process.bindFunction(() => database.exists()),
    delete: process.bindFunction(() => database.delete()),
    open: process.bindFunction(async (storeKey) => {
      const connection = await database.open(storeKey);
      return {
        executeScript: process.bindFunction((sql: string) => connection.executeScript(sql)),
        executeQuery: process.bindFunction((sql: string, parameters: SqlValue[]) =>
          connection.executeQuery(sql, parameters),
        ),
        close: process.bindFunction(() => connection.close()),
      };
    }),
  };
}
