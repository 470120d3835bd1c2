import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { preferences } from './schema';

/** Single values that stay on this phone. */
export interface Preferences {
  draftText: string;
}

const DEFAULT_PREFERENCES: Preferences = {
  draftText: '',
};

export class PreferenceRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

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
  }
}
