import { base64 } from '@scure/base';
import { noop } from 'es-toolkit';

import type { HandshakeChannel } from '@/crypto';
import type { RelayConnection } from '@/relay';

import type { HandshakeInbox } from './HandshakeInbox';

/** An ordered, reliable channel over `pair:msg`. Each side numbers its own messages from 0. */
export class RelayHandshakeChannel implements HandshakeChannel {
  private readonly sendRequests: Promise<unknown>[] = [];
  private receivedCount = 0;

  constructor(
    private readonly relay: RelayConnection,
    private readonly inbox: HandshakeInbox,
    private readonly roomId: string,
    private readonly signal: AbortSignal,
  ) {}

  send(message: Uint8Array): void {
    const stepIndex = this.sendRequests.length;
    const step = { roomId: this.roomId, stepIndex, payload: base64.encode(message) };
    // A refusal means that the room has failed, and `room:state` reports that with its reason.
    this.sendRequests.push(this.relay.requestWithRetry('pair:msg', step, this.signal).catch(noop));
  }

  async receive(): Promise<Uint8Array> {
    const stepIndex = this.receivedCount++;
    return base64.decode(await this.inbox.waitForPayload(this.roomId, stepIndex, this.signal));
  }

  /** Resolves when the relay has answered every sent message, or `signal` has aborted. */
  async flush(): Promise<void> {
    await Promise.all(this.sendRequests);
  }
}
