import { atom, computed } from 'nanostores';

import type { Message } from '@/storage';

import { hasContent } from '../changes/applyChanges';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';

/** The composer's durable state: its text, and the message that it replies to. */
export class DraftStore {
  /** Follows edits of the original, and is null once the original is deleted. */
  readonly replyTarget = atom<Message | null>(null);

  constructor(private readonly context: ConversationContext) {}

  start(): void {
    const { database, stopSignal } = this.context;
    const replyToId = computed(database.preferences, (preferences) => preferences.draftReplyToId);
    const worker = new BackgroundWorker(this.context, () => this.loadReplyTarget(replyToId.get()));
    runOnAbort(stopSignal, [
      replyToId.subscribe(() => worker.schedule()),
      database.onMessagesChanged((changes) => {
        if (changes.some(({ message }) => message.id === replyToId.get())) worker.schedule();
      }),
    ]);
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

  private async loadReplyTarget(id: string | null): Promise<boolean> {
    const { database } = this.context;
    const message =
      id === null ? null : await database.runTransaction(({ messages }) => messages.findById(id));
    this.replyTarget.set(message && hasContent(message) ? message : null);
    return false;
  }
}
