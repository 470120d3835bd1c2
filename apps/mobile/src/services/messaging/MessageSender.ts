import { v4 as generateUuid } from 'uuid';

import type { NewMessage } from '@/storage';

import type { ConversationContext } from './context';
import type { Outbox } from './Outbox';
import { PAYLOAD_VERSION, type Payload } from './payload';
import { normalizeText } from './text';

function buildPayload({ id, createdAt, body }: NewMessage): Payload {
  return { version: PAYLOAD_VERSION, type: 'text', id, sentAt: createdAt, text: body ?? '' };
}

export class MessageSender {
  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
  ) {}

  /** Queues the text and clears the draft in one transaction. Blank text is ignored. */
  async sendText(input: string): Promise<void> {
    const body = normalizeText(input);
    if (body === '') return;

    const now = this.context.clock.now();
    const message: NewMessage = {
      id: generateUuid(),
      isOutgoing: true,
      kind: 'text',
      body,
      status: 'queued',
      createdAt: now,
      readAt: now,
    };
    await this.context.database.runTransaction(async (repositories) => {
      await repositories.messages.insert(message);
      await repositories.preferences.set('draftText', '');
      await this.outbox.enqueuePayload(repositories, buildPayload(message));
    });
  }

  /** Queues a failed message in a new envelope. The peer deduplicates by message id. */
  async retryMessage(messageId: string): Promise<void> {
    await this.context.database.runTransaction(async (repositories) => {
      const message = await repositories.messages.findById(messageId);
      if (!message?.isOutgoing || message.status !== 'failed') return;
      await repositories.messages.update(messageId, { status: 'queued' });
      await this.outbox.enqueuePayload(repositories, buildPayload(message));
    });
  }
}
