import type { PairingRole } from '@/crypto';

interface MessageContent {
  author: PairingRole;
  kind: string;
  body: string;
  isEdited: boolean;
  /** The current text of the message that this one replies to, unless that is deleted. */
  quotedBody: string | null;
  reactions: Record<PairingRole, string | null>;
}

interface ModelMessage extends Omit<MessageContent, 'quotedBody'> {
  replyToId: string | null;
}

/** The expected conversation: one copy, in which every action takes effect immediately. */
export class ConversationModel {
  private readonly messages = new Map<string, ModelMessage>();

  addMessage(id: string, message: Omit<ModelMessage, 'reactions' | 'isEdited'>): void {
    this.messages.set(id, {
      ...message,
      isEdited: false,
      reactions: { initiator: null, joiner: null },
    });
  }

  editText(actor: PairingRole, id: string, text: string): void {
    const message = this.messages.get(id);
    if (message?.author !== actor || message.kind !== 'text' || message.body === text) return;
    message.body = text;
    message.isEdited = true;
  }

  setReaction(actor: PairingRole, id: string, emoji: string | null): void {
    const message = this.messages.get(id);
    if (message) message.reactions[actor] = emoji;
  }

  deleteForBoth(actor: PairingRole, id: string): void {
    if (this.messages.get(id)?.author === actor) this.messages.delete(id);
  }

  /** The messages that are not deleted, by id. */
  getContent(): Record<string, MessageContent> {
    return Object.fromEntries(
      [...this.messages].map(([id, { replyToId, ...message }]) => [
        id,
        { ...message, quotedBody: this.messages.get(replyToId ?? '')?.body ?? null },
      ]),
    );
  }
}
