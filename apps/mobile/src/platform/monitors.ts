import type { ReadableAtom } from 'nanostores';

export interface NetworkMonitor {
  /** Whether the phone has a network. The relay can be unreachable while this is true. */
  readonly isConnected: ReadableAtom<boolean>;
}

/** `inactive` is behind a permission prompt, or on iOS any system prompt or the app switcher. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  readonly visibility: ReadableAtom<AppVisibility>;
}

export interface AudioOutputMonitor {
  /**
   * Calls `listener` just before audio moves from headphones to the loudspeaker, and returns its
   * unsubscribe function. Android only: on iOS, the players pause themselves.
   */
  onHeadphonesDisconnected(listener: () => void): () => void;
}
