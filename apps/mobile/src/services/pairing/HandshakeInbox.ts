import { atom } from 'nanostores';

import { waitForValue, type ServerEvents } from '@/relay';

type PairingMessage = ServerEvents['pair:msg'];

/** An honest peer sends four messages. The limit bounds what the relay can make a phone buffer. */
const MAX_MESSAGE_COUNT = 16;

/**
 * Buffers the peer's handshake messages. It outlives an attempt, because a message can arrive
 * before the reply to `room:join`, or between a lost reply and the repeated request.
 */
export class HandshakeInbox {
  private readonly messages = atom<PairingMessage[]>([]);

  /** Returns false, and keeps the first payload, for a repeated `stepIndex`. */
  bufferMessage(message: PairingMessage): boolean {
    if (this.findMessage(message.roomId, message.stepIndex)) return false;
    this.messages.set([...this.messages.get(), message].slice(-MAX_MESSAGE_COUNT));
    return true;
  }

  hasMessages(roomId: string | null): boolean {
    return this.messages.get().some((message) => message.roomId === roomId);
  }

  /** Rejects when `signal` aborts, even if the message has arrived. */
  async waitForPayload(roomId: string, stepIndex: number, signal: AbortSignal): Promise<string> {
    const findExpectedMessage = () => this.findMessage(roomId, stepIndex);
    await waitForValue(this.messages, () => findExpectedMessage() !== undefined, signal);
    const message = findExpectedMessage();
    if (!message) throw new Error(`stepIndex ${stepIndex} was evicted by MAX_MESSAGE_COUNT`);
    return message.payload;
  }

  private findMessage(roomId: string, stepIndex: number): PairingMessage | undefined {
    return this.messages
      .get()
      .find((message) => message.roomId === roomId && message.stepIndex === stepIndex);
  }
}
