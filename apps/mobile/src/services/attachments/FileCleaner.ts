import { chunk, difference } from 'es-toolkit';

import type { ConversationContext } from '../messaging/context';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import { ATTACHMENTS_DIRECTORY, getFileDirectory } from './EncryptedFile';

const IDS_PER_TRANSACTION = 100;

/** Deletes a message's file after the message, and at the start any file that a kill left behind. */
export class FileCleaner {
  private readonly deletedIds: string[] = [];
  private readonly worker: BackgroundWorker;

  constructor(private readonly context: ConversationContext) {
    this.worker = new BackgroundWorker(context.clock, () => this.deleteNextFile());
  }

  /** Returns the function that stops cleaning. */
  start(): () => void {
    // Not retried: a later search could include a file that is being imported.
    this.findOrphanIds().then(
      (ids) => this.scheduleDeletion(ids),
      () => {},
    );
    const unsubscribe = this.context.database.onMessagesChanged((changes) => {
      const deletions = changes.filter(
        ({ type, message }) =>
          message.kind === 'deleted' || (type === 'deleted' && message.attachment),
      );
      this.scheduleDeletion(deletions.map(({ message }) => message.id));
    });
    return () => {
      unsubscribe();
      this.worker.stop();
    };
  }

  private async findOrphanIds(): Promise<string[]> {
    const { adapters, database } = this.context;
    const storedIds = await adapters.privateFiles.listDirectory(ATTACHMENTS_DIRECTORY);
    // Read first: a draft that is sent during the search becomes a message with the same id.
    const { voiceDraft } = database.preferences.get();
    const orphanIds: string[] = [];
    // Short transactions let Chat load its first page in between.
    for (const ids of chunk(storedIds, IDS_PER_TRANSACTION)) {
      const mediaIds = await database.runTransaction(({ history }) => history.filterMediaIds(ids));
      orphanIds.push(...difference(ids, mediaIds));
    }
    return orphanIds.filter((id) => id !== voiceDraft?.id);
  }

  private scheduleDeletion(ids: string[]): void {
    this.deletedIds.push(...ids);
    this.worker.schedule();
  }

  private async deleteNextFile(): Promise<boolean> {
    const [id] = this.deletedIds;
    if (id === undefined) return false;
    await this.context.adapters.privateFiles.deleteDirectory(getFileDirectory(id));
    this.deletedIds.shift();
    return true;
  }
}
