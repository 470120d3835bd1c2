import { difference } from 'es-toolkit';

import type { ConversationContext } from '../messaging/context';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import { ATTACHMENTS_DIRECTORY, getFileDirectory } from './EncryptedFile';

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
    return database.runTransaction(async ({ history, preferences }) => {
      const voiceDraft = await preferences.get('voiceDraft');
      const unusedIds = difference(storedIds, await history.listMediaIds());
      return unusedIds.filter((id) => id !== voiceDraft?.id);
    });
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
