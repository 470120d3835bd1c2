import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { PairingRole } from '@/crypto';

import type { StoredFile } from './attachment';
import { preferences } from './schema';

export const DISAPPEARING_SETTINGS = ['off', 'hour', 'day', 'week'] as const;
export type DisappearingSetting = (typeof DISAPPEARING_SETTINGS)[number];

export interface UnpairRecord {
  outgoingRequest: { id: string; requestedAt: number } | null;
  incomingRequestId: string | null;
  /** The highest `revision` among each phone's requests and declines. */
  ownRevision: number;
  peerRevision: number;
  /** `confirmed`: the peer agreed to this phone's request. `endedByPeer`: it erased on its own. */
  outcome: 'confirmed' | 'endedByPeer' | null;
}

/** The store's single values. */
export interface Preferences {
  draftText: string;
  draftReplyToId: string | null;
  draftEdit: { messageId: string; text: string } | null;
  voiceDraft: StoredFile | null;
  nickname: string | null;
  isTypingIndicatorEnabled: boolean;
  disappearing: { setting: DisappearingSetting; revision: number; authorRole: PairingRole | null };
  isNotificationReminderDismissed: boolean;
  unpair: UnpairRecord;
}

const DEFAULT_PREFERENCES: Preferences = {
  draftText: '',
  draftReplyToId: null,
  draftEdit: null,
  voiceDraft: null,
  nickname: null,
  isTypingIndicatorEnabled: true,
  disappearing: { setting: 'off', revision: 0, authorRole: null },
  isNotificationReminderDismissed: false,
  unpair: {
    outgoingRequest: null,
    incomingRequestId: null,
    ownRevision: 0,
    peerRevision: 0,
    outcome: null,
  },
};

/** Copies each write to `changes`, which LocalDatabase publishes after the commit. */
export class PreferenceRepository {
  constructor(
    private readonly orm: SqliteRemoteDatabase,
    private readonly changes: Partial<Preferences>,
  ) {}

  async getAll(): Promise<Preferences> {
    const rows = await this.orm.select().from(preferences);
    const entries = rows.map(({ name, value }): [string, unknown] => [name, JSON.parse(value)]);
    return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(entries) };
  }

  async get<Name extends keyof Preferences>(name: Name): Promise<Preferences[Name]> {
    const [row] = await this.orm.select().from(preferences).where(eq(preferences.name, name));
    return row ? (JSON.parse(row.value) as Preferences[Name]) : DEFAULT_PREFERENCES[name];
  }

  async set<Name extends keyof Preferences>(
    name: Name,
    newValue: Preferences[Name],
  ): Promise<void> {
    const value = JSON.stringify(newValue);
    await this.orm
      .insert(preferences)
      .values({ name, value })
      .onConflictDoUpdate({ target: preferences.name, set: { value } });
    this.changes[name] = newValue;
  }
}
