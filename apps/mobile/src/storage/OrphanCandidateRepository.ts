import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { orphanCandidates } from './schema';

/** Avoids listing every stored file at launch, which blocks JavaScript on the phone. */
export class OrphanCandidateRepository {
  constructor(private readonly orm: SqliteRemoteDatabase) {}

  async listFileIds(): Promise<string[]> {
    const rows = await this.orm.select().from(orphanCandidates);
    return rows.map((row) => row.fileId);
  }

  async insert(fileId: string): Promise<void> {
    await this.orm.insert(orphanCandidates).values({ fileId }).onConflictDoNothing();
  }

  async delete(fileId: string): Promise<void> {
    await this.orm.delete(orphanCandidates).where(eq(orphanCandidates.fileId, fileId));
  }
}
