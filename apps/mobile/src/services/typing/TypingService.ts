import { base64, utf8 } from '@scure/base';
import { attempt } from 'es-toolkit';
import { atom } from 'nanostores';
import { z } from 'zod';

import { decryptTypingUpdate, encryptTypingUpdate } from '@/crypto';
import type { CancelTimer } from '@/platform';
import type { ServerEvents } from '@/relay';

import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';

const REPEAT_INTERVAL_MS = 3_000;
const DISPLAY_TIMEOUT_MS = 6_000;
/** Both kinds of update have this length, so the relay cannot tell them apart. */
const PADDED_LENGTH = 64;

const updateSchema = z.object({ isTyping: z.boolean(), sentAt: z.number() });

/** Sends and shows the typing indicator. Nothing about it is stored. */
export class TypingService {
  readonly isPeerTyping = atom(false);

  private lastSentUpdate = { isTyping: false, sentAt: 0 };
  private lastPeerSentAt = 0;
  private cancelDisplayTimeout: CancelTimer | null = null;

  constructor(private readonly context: ConversationContext) {}

  start(): void {
    const { relay, database, stopSignal } = this.context;
    runOnAbort(stopSignal, [
      relay.on('typing:update', (event) => this.handlePeerUpdate(event)),
      database.onMessagesChanged((changes) => {
        for (const { message } of changes.filter(({ type }) => type === 'inserted')) {
          if (message.isOutgoing) this.lastSentUpdate.isTyping = false;
          else this.setPeerTyping(false);
        }
      }),
      database.preferences.listen(({ isTypingIndicatorEnabled }) => {
        if (!isTypingIndicatorEnabled) this.setPeerTyping(false);
      }),
      () => this.setPeerTyping(false),
    ]);
  }

  /** Call on each keystroke. */
  reportComposerText(text: string): void {
    const { clock, relay, pairing } = this.context;
    const isTyping = text.trim() !== '';
    const previous = this.lastSentUpdate;
    const isRepeatDue = isTyping && clock.now() - previous.sentAt >= REPEAT_INTERVAL_MS;
    if (!this.isEnabled() || (isTyping === previous.isTyping && !isRepeatDue)) return;

    this.lastSentUpdate = { isTyping, sentAt: Math.max(clock.now(), previous.sentAt + 1) };
    const plaintext = utf8.decode(JSON.stringify(this.lastSentUpdate).padEnd(PADDED_LENGTH));
    const { ciphertext, nonce } = encryptTypingUpdate(pairing, plaintext);
    void relay.request('typing:update', {
      roomId: pairing.roomId,
      ciphertext: base64.encode(ciphertext),
      nonce: base64.encode(nonce),
    });
  }

  private handlePeerUpdate({ ciphertext, nonce }: ServerEvents['typing:update']): void {
    const [, update] = attempt(() => {
      const encrypted = { ciphertext: base64.decode(ciphertext), nonce: base64.decode(nonce) };
      return updateSchema.parse(
        JSON.parse(utf8.encode(decryptTypingUpdate(this.context.pairing, encrypted))),
      );
    });
    // `sentAt` only rises, so an update that does not exceed the last one is a replay.
    if (!update || update.sentAt <= this.lastPeerSentAt) return;
    this.lastPeerSentAt = update.sentAt;
    this.setPeerTyping(update.isTyping && this.isEnabled());
  }

  private setPeerTyping(isTyping: boolean): void {
    this.cancelDisplayTimeout?.();
    this.isPeerTyping.set(isTyping);
    if (!isTyping) return;
    this.cancelDisplayTimeout = this.context.clock.startTimer(
      () => this.isPeerTyping.set(false),
      DISPLAY_TIMEOUT_MS,
    );
  }

  private isEnabled(): boolean {
    return this.context.database.preferences.get().isTypingIndicatorEnabled;
  }
}
