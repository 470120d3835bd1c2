import type { LocalDatabase } from '@/storage';

export class DraftStore {
  constructor(private readonly database: LocalDatabase) {}

  loadDraft(): Promise<string> {
    return this.database.runTransaction(({ preferences }) => preferences.get('draftText'));
  }

  saveDraft(text: string): Promise<void> {
    return this.database.runTransaction(({ preferences }) => preferences.set('draftText', text));
  }
}
