import type { ReadableAtom } from 'nanostores';

export interface NetworkMonitor {
  /** Whether the phone has a network. The relay can be unreachable while this is true. */
  readonly isConnected: ReadableAtom<boolean>;
}

/** `inactive` is iOS only: a system prompt or the app switcher covers the app. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  readonly visibility: ReadableAtom<AppVisibility>;
}
