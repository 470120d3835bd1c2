import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { getFileDirectory } from './EncryptedFile';

/** Deletes a message's file after the message, and at the start any file that a kill left behind. */
export class FileCleaner {
  private readonly deletedIds: string[] = [];
  private readonly worker: BackgroundWorker;

  constructor(private readonly context: ConversationContext) {
    this.worker = new BackgroundWorker(context, () => this.deleteNextFile());
  }

  start(): void {
    // Not retried: a later search could include a file that is being imported.
    this.deleteOrphans().catch(() => {});
    const unsubscribe = this.context.database.onMessagesChanged((changes) => {
      const deletions = changes.filter(
        ({ type, message }) =>
          message.kind === 'deleted' || (type === 'deleted' && message.attachment),
      );
      this.scheduleDeletion(deletions.map(({ message }) => message.id));
    });
    runOnAbort(this.context.stopSignal, [unsubscribe]);
  }

  private async deleteOrphans(): Promise<void> {
    const fileIds = await this.context.database.runTransaction(({ orphanCandidates }) =>
      orphanCandidates.listFileIds(),
    );
    for (const fileId of fileIds) await this.deleteIfOrphaned(fileId);
  }

  private deleteIfOrphaned(fileId: string): Promise<void> {
    const { adapters, database } = this.context;
    return database.runTransaction(async ({ messages, orphanCandidates }) => {
      // The voice draft stays a candidate, because it can still be discarded.
      if (fileId === database.preferences.get().voiceDraft?.id) return;
      const message = await messages.findById(fileId);
      if (!message?.attachment) {
        await adapters.privateFiles.deleteDirectory(getFileDirectory(fileId));
      }
      await orphanCandidates.delete(fileId);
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
