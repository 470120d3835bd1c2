import { Mutex } from 'async-mutex';
import { atom, type ReadableAtom } from 'nanostores';

import type { AppVisibility, AudioOutputMonitor, Clock, PlatformAdapters } from '@/platform';
import {
  createSecureItems,
  KeyMissingError,
  type FinalEnvelope,
  type SecureItems,
} from '@/storage';

import { DeviceEraser } from '../erase/DeviceEraser';
import { LockService } from '../lock/LockService';
import { StoreKeyProtector } from '../lock/StoreKeyProtector';
import { MediaSelection } from '../media/MediaSelection';
import type { UnsavedRecordingStore } from '../media/VoiceRecorder';
import { AppearanceService } from '../settings/AppearanceService';
import { classifyLaunchError, type AppState, type EraseReason } from './appState';
import { generateIdentity } from './identity';
import { SessionManager } from './SessionManager';

const LOCK_SEND_TIMEOUT_MS = 3_000;

interface AppServiceOptions {
  adapters: PlatformAdapters;
  relayUrl: string;
}

/** The root service. Its state decides which group of screens exists. */
export class AppService {
  readonly state = atom<AppState>({ status: 'launching' });
  readonly clock: Clock;
  readonly visibility: ReadableAtom<AppVisibility>;
  readonly audioOutputMonitor: AudioOutputMonitor;
  readonly lock: LockService;
  readonly appearance: AppearanceService;
  readonly mediaSelection: MediaSelection;

  /** Runs state transitions one at a time. The private methods expect it to be held. */
  private readonly mutex = new Mutex();
  private readonly secureItems: SecureItems;
  private readonly protector: StoreKeyProtector;
  private readonly eraser: DeviceEraser;
  private readonly sessionManager: SessionManager;
  private readonly unsavedRecording: UnsavedRecordingStore = atom(null);
  private unsubscribeFromVisibility: (() => void) | null = null;

  constructor(private readonly options: AppServiceOptions) {
    const { adapters } = options;
    this.clock = adapters.clock;
    this.visibility = adapters.appStateMonitor.visibility;
    this.audioOutputMonitor = adapters.audioOutputMonitor;
    this.mediaSelection = new MediaSelection(adapters);
    this.secureItems = createSecureItems(adapters.secureStorage);
    this.appearance = new AppearanceService(this.secureItems);
    this.protector = new StoreKeyProtector(adapters, this.secureItems);
    this.eraser = new DeviceEraser({ ...options, secureItems: this.secureItems });
    this.sessionManager = new SessionManager({
      ...options,
      secureItems: this.secureItems,
      mediaSelection: this.mediaSelection,
      unsavedRecording: this.unsavedRecording,
      resetDevice: () => this.runTransition(['ready'], () => this.resetDevice()),
      eraseDevice: (finalEnvelope) =>
        this.runTransition(['ready', 'locked'], () => this.eraseDevice('unpaired', finalEnvelope)),
    });
    this.lock = new LockService({
      protector: this.protector,
      biometrics: adapters.biometrics,
      mutex: this.mutex,
      getStoreKey: () => this.sessionManager.getStoreKey(),
      openSession: (storeKey) => this.openSession(storeKey),
      eraseDevice: () => this.eraseDevice('attemptsExhausted'),
    });
  }

  /** Also the retry after `launchFailed`. A failed launch erases and replaces nothing. */
  launch(): Promise<void> {
    return this.runTransition(['launching', 'launchFailed'], async () => {
      this.unsubscribeFromVisibility ??= this.visibility.listen((visibility) => {
        if (visibility === 'active') void this.lock.refreshBiometricType();
        this.lockIfInBackground();
      });
      await Promise.all([this.lock.refreshBiometricType(), this.deleteUnusedPlaintext()]);
      await this.catchLaunchFailure(() => this.restoreStoredState());
      this.eraser.startRelayCleanup();
    });
  }

  /** Works offline: the device registers when it first connects. */
  createIdentity(): Promise<void> {
    return this.runTransition(['noIdentity'], async () => {
      await this.openNewSession();
      const state = this.state.get();
      // Pairing does not wait for the answer, and Settings offers the prompt again.
      if (state.status === 'ready') state.session.notifications.requestPermission().catch(() => {});
    });
  }

  eraseAndStartOver(): Promise<void> {
    return this.runTransition(['locked', 'launchFailed'], () => this.eraseDevice('userRequested'));
  }

  /** Leaves `erasing`, once the deletion is complete. */
  finishErase(): Promise<void> {
    return this.runTransition(['erasing'], async () => this.state.set({ status: 'noIdentity' }));
  }

  openSystemSettings(): Promise<void> {
    return this.options.adapters.permissions.openSystemSettings();
  }

  /** Disconnects and closes the local store. `launch` may follow. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.unsubscribeFromVisibility?.();
      this.unsubscribeFromVisibility = null;
      this.eraser.stopRelayCleanup();
      this.state.set({ status: 'launching' });
      await this.sessionManager.closeSession();
    });
  }

  /** Skips `transition` when its turn comes in another status, as after a double tap. */
  private runTransition(fromStatuses: AppState['status'][], transition: () => Promise<void>) {
    return this.mutex.runExclusive(async () => {
      if (fromStatuses.includes(this.state.get().status)) await transition();
    });
  }

  private async catchLaunchFailure(task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.state.set({ status: 'launchFailed', reason: classifyLaunchError(error) });
    }
  }

  private async restoreStoredState(): Promise<void> {
    const hasDatabase = await this.options.adapters.sqlDatabase.exists();

    // Keys without a database are left over from a previous installation.
    if (!hasDatabase || (await this.eraser.wasEraseInterrupted())) {
      await this.eraseLocalData();
      this.state.set({ status: 'noIdentity' });
      return;
    }

    await this.appearance.loadSetting();
    const record = await this.protector.loadRecord();
    if (!record) throw new KeyMissingError('storeKeyRecord');
    if (record.protection === 'none') {
      await this.openSession(record.storeKey);
    } else if (this.lock.settings.get().attemptsLeft > 0) {
      this.state.set({ status: 'locked' });
    } else {
      await this.eraseDevice('attemptsExhausted');
    }
  }

  /** Hides the screens without waiting for the mutex, then closes the session in turn. */
  private lockIfInBackground(): void {
    const state = this.state.get();
    if (state.status !== 'ready' || this.visibility.get() !== 'background') return;
    if (!this.lock.settings.get().locksOnBackground) return;

    this.state.set({ status: 'locked' });
    void this.runTransition(['locked'], () =>
      this.catchLaunchFailure(async () => {
        // A removal of the passcode was in progress, and without one nothing could unlock the app.
        if (!this.lock.settings.get().hasPasscode) return this.state.set(state);
        await state.session.finishPendingWork(LOCK_SEND_TIMEOUT_MS);
        await this.sessionManager.closeSession();
        await this.deleteUnusedPlaintext();
      }),
    );
  }

  private async eraseDevice(reason: EraseReason, finalEnvelope?: FinalEnvelope): Promise<void> {
    this.state.set({ status: 'erasing', reason });
    await this.eraseLocalData(finalEnvelope).catch(() =>
      this.state.set({ status: 'launchFailed', reason: 'eraseIncomplete' }),
    );
  }

  private async eraseLocalData(finalEnvelope?: FinalEnvelope): Promise<void> {
    await this.sessionManager.closeSession();
    this.mediaSelection.clear();
    this.unsavedRecording.set(null);
    await this.eraser.eraseLocalData(finalEnvelope);
    await Promise.all([this.protector.loadRecord(), this.appearance.loadSetting()]);
  }

  private async resetDevice(): Promise<void> {
    this.state.set({ status: 'launching' });
    await this.catchLaunchFailure(() => this.openNewSession());
  }

  private async openNewSession(): Promise<void> {
    await this.eraseLocalData();
    const { storeKey } = await generateIdentity(this.secureItems);
    await this.protector.loadRecord();
    await this.openSession(storeKey);
  }

  private async openSession(storeKey: Uint8Array): Promise<void> {
    if (this.sessionManager.hasOpenSession) return;
    const session = await this.sessionManager.openSession(storeKey);
    this.state.set({ status: 'ready', session });
    this.lockIfInBackground();
  }

  /** A failure must not keep the user from their history. The next launch or lock tries again. */
  private async deleteUnusedPlaintext(): Promise<void> {
    if (this.mediaSelection.holdsFiles || this.unsavedRecording.get()) return;
    await this.options.adapters.temporaryFiles.deleteAllFiles().catch(() => {});
  }
}
