import type { Message, NewMessage, Repositories } from '@/storage';

import type { Outbox } from '../outbox/Outbox';
import type { ChangePayload } from '../payloads/payload';
import { buildMessagePayload, createPayloadHeader } from '../payloads/payloadBuilders';
import { normalizeText } from '../payloads/text';
import type { ConversationContext } from '../shared/conversationContext';
import { deleteLocalMessage, dropUnsentPayloads, hasContent, removeContent } from './applyChanges';

/** Whether the peer could have the message. A change to one that it cannot have stays local. */
async function couldReachPeer(
  { outbox, transfers }: Repositories,
  message: Message,
): Promise<boolean> {
  if (!message.isOutgoing || message.wasRetried) return true;
  const isUploading = await transfers.hasMessage(message.id);
  return !isUploading && !(await outbox.findUntransmitted(message.id));
}

/** What this phone's user can do to an existing message. An action that does not apply is ignored. */
export class MessageChanger {
  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
  ) {}

  async editText(messageId: string, input: string): Promise<void> {
    const text = normalizeText(input);
    await this.runWithMessage(messageId, async (repositories, message) => {
      if (!message.isOutgoing || message.kind !== 'text' || text === '' || text === message.body) {
        return;
      }
      const revision = message.textRevision + 1;
      const payload = { ...this.createHeader(messageId), type: 'edit', text, revision } as const;
      await this.updateAndShare(repositories, { body: text, textRevision: revision }, payload);
    });
  }

  setReaction(messageId: string, emoji: string | null): Promise<void> {
    return this.runWithMessage(messageId, async (repositories, message) => {
      if (!hasContent(message) || emoji === message.ownReaction) return;
      const revision = message.ownReactionRevision + 1;
      const payload = {
        ...this.createHeader(messageId),
        type: 'reaction',
        emoji,
        revision,
      } as const;
      await this.updateAndShare(
        repositories,
        { ownReaction: emoji, ownReactionRevision: revision },
        payload,
      );
    });
  }

  setStarred(messageId: string, isStarred: boolean): Promise<void> {
    return this.runWithMessage(messageId, async ({ messages }, message) => {
      if (hasContent(message)) await messages.update(messageId, { isStarred });
    });
  }

  /** Also cancels a message that has not left the phone. */
  deleteForMe(messageIds: string[]): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      for (const messageId of messageIds) {
        const message = await repositories.messages.findById(messageId);
        if (message) await deleteLocalMessage(repositories, message);
      }
    });
  }

  deleteForBoth(messageId: string): Promise<void> {
    return this.runWithMessage(messageId, async (repositories, message) => {
      if (!message.isOutgoing || !hasContent(message)) return;
      const mustNotifyPeer = await couldReachPeer(repositories, message);
      await dropUnsentPayloads(repositories, messageId);
      if (!mustNotifyPeer) return repositories.messages.delete(messageId);

      const header = this.createHeader(messageId);
      await removeContent(repositories, message, header.sentAt);
      await this.outbox.enqueuePayload(repositories, { ...header, type: 'deletion' });
    });
  }

  private createHeader(targetId: string) {
    return { ...createPayloadHeader(this.context.clock), targetId };
  }

  private runWithMessage(
    messageId: string,
    task: (repositories: Repositories, message: Message) => Promise<void>,
  ): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      const message = await repositories.messages.findById(messageId);
      if (message) await task(repositories, message);
    });
  }

  private async updateAndShare(
    repositories: Repositories,
    values: Partial<NewMessage>,
    payload: ChangePayload,
  ): Promise<void> {
    const message = await repositories.messages.update(payload.targetId, values);
    if (!message) return;

    const entry = await repositories.outbox.findUntransmitted(message.id);
    if (entry) {
      const currentPayload = JSON.stringify(buildMessagePayload(message, entry.attachmentId));
      await repositories.outbox.update(entry.envelopeId, { payload: currentPayload });
    }
    if (await couldReachPeer(repositories, message)) {
      await this.outbox.enqueuePayload(repositories, payload);
    }
  }
}
