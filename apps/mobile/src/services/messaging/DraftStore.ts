import { noop } from 'es-toolkit';
import { atom, computed } from 'nanostores';

import type { Message, MessageChange } from '@/storage';

import { hasContent } from '../changes/applyChanges';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';

interface PendingEdit {
  message: Message;
  text: string;
}

/** The composer's durable state: its text, the message that it replies to, and an unsaved edit. */
export class DraftStore {
  /** Follows edits of the original, and is null once the original is deleted. */
  readonly replyTarget = atom<Message | null>(null);
  /** Null once its message is deleted. */
  readonly pendingEdit = atom<PendingEdit | null>(null);

  constructor(private readonly context: ConversationContext) {}

  start(): void {
    const { database, stopSignal } = this.context;
    const replyToId = computed(database.preferences, (preferences) => preferences.draftReplyToId);
    const worker = new BackgroundWorker(this.context, () => this.loadReplyTarget(replyToId.get()));
    runOnAbort(stopSignal, [
      replyToId.subscribe(() => worker.schedule()),
      database.onMessagesChanged((changes) => {
        if (changes.some(({ message }) => message.id === replyToId.get())) worker.schedule();
        this.endEditOnDeletion(changes);
      }),
    ]);
    // After a failed read, the next launch or unlock restores the edit.
    this.restorePendingEdit().catch(noop);
  }

  loadDraft(): Promise<string> {
    return this.context.database.runTransaction(({ preferences }) => preferences.get('draftText'));
  }

  saveDraft(text: string): Promise<void> {
    return this.context.database.runTransaction(({ preferences }) =>
      preferences.set('draftText', text),
    );
  }

  setReplyTarget(messageId: string | null): Promise<void> {
    return this.context.database.runTransaction(({ preferences }) =>
      preferences.set('draftReplyToId', messageId),
    );
  }

  /** Updates `pendingEdit` at once, even if the write then fails. */
  setPendingEdit(edit: PendingEdit | null): Promise<void> {
    this.pendingEdit.set(edit);
    return this.context.database.runTransaction(({ preferences }) =>
      preferences.set('draftEdit', edit && { messageId: edit.message.id, text: edit.text }),
    );
  }

  private restorePendingEdit(): Promise<void> {
    return this.context.database.runTransaction(async ({ messages, preferences }) => {
      const draftEdit = await preferences.get('draftEdit');
      if (!draftEdit) return;
      const message = await messages.findById(draftEdit.messageId);
      if (message && hasContent(message)) this.pendingEdit.set({ message, text: draftEdit.text });
      else await preferences.set('draftEdit', null);
    });
  }

  private endEditOnDeletion(changes: MessageChange[]): void {
    const editedId = this.pendingEdit.get()?.message.id;
    const isDeleted = changes.some(
      ({ type, message }) =>
        message.id === editedId && (type === 'deleted' || !hasContent(message)),
    );
    // After a failed write, `restorePendingEdit` deletes the stored text.
    if (isDeleted) this.setPendingEdit(null).catch(noop);
  }

  private async loadReplyTarget(id: string | null): Promise<boolean> {
    const { database } = this.context;
    const message =
      id === null ? null : await database.runTransaction(({ messages }) => messages.findById(id));
    this.replyTarget.set(message && hasContent(message) ? message : null);
    return false;
  }
}
