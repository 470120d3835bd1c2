import { invariant } from 'es-toolkit';

import { KeyMissingError } from '@/storage';

import { Session, type SessionOptions } from './Session';

/** Holds the one open session and its store key. Closing the session drops both. */
export class SessionManager {
  private current: { session: Session; storeKey: Uint8Array } | null = null;

  constructor(private readonly options: Omit<SessionOptions, 'identity'>) {}

  get hasOpenSession(): boolean {
    return this.current !== null;
  }

  async openSession(storeKey: Uint8Array): Promise<Session> {
    const credentials = await this.options.secureItems.credentials.read();
    if (!credentials) throw new KeyMissingError('credentials');

    const session = await Session.open({ ...this.options, identity: { credentials, storeKey } });
    this.current = { session, storeKey };
    return session;
  }

  /** Leave the `ready` state first, so that no screen uses the session while it closes. */
  async closeSession(): Promise<void> {
    const session = this.current?.session;
    this.current = null;
    await session?.close();
  }

  getStoreKey(): Uint8Array {
    invariant(this.current, 'storeKey is unavailable: no session is open');
    return this.current.storeKey;
  }
}
