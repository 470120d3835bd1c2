import { Mutex } from 'async-mutex';
import { atom, type ReadableAtom } from 'nanostores';

import type { AppVisibility, Clock, PlatformAdapters } from '@/platform';
import {
  createSecureItems,
  KeyMissingError,
  SecureStorageUnreadableError,
  type SecureItems,
} from '@/storage';

import { DeviceEraser } from '../erase/DeviceEraser';
import { generateIdentity, type Identity } from './identity';
import { Session } from './Session';

export type LaunchFailureReason = 'storageUnreadable' | 'keyMissing' | 'unexpected';

export type AppState =
  | { status: 'launching' }
  | { status: 'launchFailed'; reason: LaunchFailureReason }
  | { status: 'noIdentity' }
  | { status: 'ready'; session: Session };

interface AppServiceOptions {
  adapters: PlatformAdapters;
  relayUrl: string;
}

function classifyLaunchError(error: unknown): LaunchFailureReason {
  if (error instanceof SecureStorageUnreadableError) return 'storageUnreadable';
  if (error instanceof KeyMissingError) return 'keyMissing';
  return 'unexpected';
}

/** The root service. Its state decides which group of screens exists. */
export class AppService {
  readonly state = atom<AppState>({ status: 'launching' });
  readonly clock: Clock;
  readonly visibility: ReadableAtom<AppVisibility>;

  /** Runs state transitions one at a time. */
  private readonly mutex = new Mutex();
  private readonly secureItems: SecureItems;
  private readonly eraser: DeviceEraser;

  constructor(private readonly options: AppServiceOptions) {
    this.clock = options.adapters.clock;
    this.visibility = options.adapters.appStateMonitor.visibility;
    this.secureItems = createSecureItems(options.adapters.secureStorage);
    this.eraser = new DeviceEraser({ ...options, secureItems: this.secureItems });
  }

  /** Also the retry after `launchFailed`. A failed launch erases and replaces nothing. */
  launch(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { status } = this.state.get();
      if (status !== 'launching' && status !== 'launchFailed') return;
      await this.enterState(async () => {
        const state = await this.resolveLaunchState();
        this.eraser.startRelayCleanup();
        return state;
      });
    });
  }

  /** Works offline: the device registers when it first connects. */
  createIdentity(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.get().status !== 'noIdentity') return;
      this.state.set(await this.openNewSession());
    });
  }

  /** Disconnects and closes the local store. `launch` may follow. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.eraser.stopRelayCleanup();
      await this.closeSession({ status: 'launching' });
    });
  }

  private resetDevice(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeSession({ status: 'launching' });
      await this.enterState(() => this.openNewSession());
    });
  }

  private async enterState(resolveState: () => Promise<AppState>): Promise<void> {
    try {
      this.state.set(await resolveState());
    } catch (error) {
      this.state.set({ status: 'launchFailed', reason: classifyLaunchError(error) });
    }
  }

  private async resolveLaunchState(): Promise<AppState> {
    const credentials = await this.secureItems.credentials.read();
    const storeKeyRecord = await this.secureItems.storeKeyRecord.read();
    const hasDatabase = await this.options.adapters.sqlDatabase.exists();

    // Keys without a database are left over from a previous installation.
    if (!hasDatabase || (credentials && (await this.eraser.wasEraseInterrupted(credentials)))) {
      await this.eraser.eraseLocalData();
      return { status: 'noIdentity' };
    }
    if (!credentials) throw new KeyMissingError('credentials');
    if (!storeKeyRecord) throw new KeyMissingError('storeKeyRecord');
    return this.openSession({ credentials, storeKey: storeKeyRecord.storeKey });
  }

  private async openNewSession(): Promise<AppState> {
    await this.eraser.eraseLocalData();
    return this.openSession(await generateIdentity(this.secureItems));
  }

  private async openSession(identity: Identity): Promise<AppState> {
    const session = await Session.open({
      ...this.options,
      secureItems: this.secureItems,
      identity,
      resetDevice: () => this.resetDevice(),
    });
    return { status: 'ready', session };
  }

  /** Shows `nextState` first, so that no screen uses the session while it closes. */
  private async closeSession(nextState: AppState): Promise<void> {
    const state = this.state.get();
    this.state.set(nextState);
    if (state.status === 'ready') await state.session.close();
  }
}
