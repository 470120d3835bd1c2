import { uniq } from 'es-toolkit';
import { atom } from 'nanostores';

import { splitSearchTerms, type Message, type MessageChange } from '@/storage';

import { isMediaMessage, type MediaMessage } from '../payloads/mediaMessage';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';

const SEARCH_PAGE_SIZE = 50;
/** Further words hardly narrow a search, and SQLite limits the depth of a condition. */
const MAX_SEARCH_TERMS = 100;

/** Views of the whole history: search, starred messages and media. */
export class HistoryService {
  /** Rises with every commit that changes messages, so a list knows when to reload. */
  readonly changeCount = atom(0);

  /** Loaded on first use and then updated, because an open viewer lists it after every commit. */
  private mediaById: Map<string, MediaMessage> | null = null;

  constructor(private readonly context: Pick<ConversationContext, 'database' | 'stopSignal'>) {}

  start(): void {
    const unsubscribe = this.context.database.onMessagesChanged((changes) => {
      for (const change of changes) this.updateMediaCache(change);
      this.changeCount.set(this.changeCount.get() + 1);
    });
    runOnAbort(this.context.stopSignal, [unsubscribe]);
  }

  /** One page, newest first, of the texts and captions that contain every word of `query`. */
  async searchMessages(
    query: string,
    beforeSequence = Number.MAX_SAFE_INTEGER,
  ): Promise<{ messages: Message[]; hasMore: boolean }> {
    const terms = uniq(splitSearchTerms(query)).slice(0, MAX_SEARCH_TERMS);
    if (terms.length === 0) return { messages: [], hasMore: false };

    const rows = await this.context.database.runTransaction(({ history }) =>
      history.listMatching(terms, beforeSequence, SEARCH_PAGE_SIZE + 1),
    );
    return { messages: rows.slice(0, SEARCH_PAGE_SIZE), hasMore: rows.length > SEARCH_PAGE_SIZE };
  }

  findMessage(messageId: string): Promise<Message | null> {
    return this.context.database.runTransaction(({ messages }) => messages.findById(messageId));
  }

  /** Newest first. */
  listStarred(): Promise<Message[]> {
    return this.context.database.runTransaction(({ history }) => history.listStarred());
  }

  /** Every photo, video and voice note, oldest first. */
  listMedia(): Promise<MediaMessage[]> {
    return this.context.database.runTransaction(async ({ history }) => {
      if (!this.mediaById) {
        const messages = (await history.listMedia()).filter(isMediaMessage);
        this.mediaById = new Map(messages.map((message) => [message.id, message]));
      }
      return [...this.mediaById.values()];
    });
  }

  getMediaBytes(): Promise<number> {
    return this.context.database.runTransaction(({ history }) => history.sumMediaBytes());
  }

  private updateMediaCache({ type, message }: MessageChange): void {
    if (type !== 'deleted' && isMediaMessage(message)) this.mediaById?.set(message.id, message);
    else this.mediaById?.delete(message.id);
  }
}
