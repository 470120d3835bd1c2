import { v4 as generateUuid } from 'uuid';

import type { Message, NewMessage, Repositories } from '@/storage';

import { hasContent } from '../changes/applyChanges';
import { DISAPPEARING_OPTIONS } from '../disappearing/disappearingSetting';
import type { Outbox } from '../outbox/Outbox';
import { buildMessagePayload } from '../payloads/payloadBuilders';
import { normalizeText } from '../payloads/text';
import type { ConversationContext } from '../shared/conversationContext';

export class SendService {
  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
  ) {}

  /** Queues the text and clears the draft in one transaction. Blank text is ignored. */
  async sendText(input: string): Promise<void> {
    const body = normalizeText(input);
    if (body === '') return;
    await this.context.database.runTransaction(async (repositories) => {
      await repositories.preferences.set('draftText', '');
      await this.queueNewMessage(repositories, { id: generateUuid(), kind: 'text', body });
    });
  }

  /** Queues a failed message in a new envelope. The peer deduplicates by message id. */
  async retryMessage(messageId: string): Promise<void> {
    await this.context.database.runTransaction(async (repositories) => {
      const message = await repositories.messages.findById(messageId);
      if (!message?.isOutgoing || message.status !== 'failed') return;
      await repositories.messages.update(messageId, { status: 'queued', wasRetried: true });
      await this.queueMessage(repositories, message);
    });
  }

  /** Stores and queues an outgoing message in the caller's transaction. It takes the draft's reply target. */
  async queueNewMessage(
    repositories: Repositories,
    content: Pick<NewMessage, 'id' | 'kind' | 'body' | 'attachment'>,
  ): Promise<void> {
    const { preferences, messages } = repositories;
    const { draftReplyToId, disappearing } = this.context.database.preferences.get();
    if (draftReplyToId) await preferences.set('draftReplyToId', null);
    const original = draftReplyToId === null ? null : await messages.findById(draftReplyToId);

    const now = this.context.clock.now();
    const message = await messages.insert({
      ...content,
      isOutgoing: true,
      status: 'queued',
      createdAt: now,
      readAt: now,
      replyToId: original && hasContent(original) ? original.id : null,
      lifetimeMs: DISAPPEARING_OPTIONS[disappearing.setting].lifetimeMs,
    });
    if (message) await this.queueMessage(repositories, message);
  }

  /** A media message reaches the outbox only when its upload is complete. */
  private queueMessage(repositories: Repositories, message: Message): Promise<void> {
    if (!message.attachment) {
      return this.outbox.enqueuePayload(repositories, buildMessagePayload(message, null));
    }
    return repositories.transfers.replace({
      messageId: message.id,
      attachmentId: generateUuid(),
      isOutgoing: true,
      isVideo: message.kind === 'video',
    });
  }
}
