import type { FinalEnvelope } from '@/storage';

import type { SealedPairing } from '../pairing';
import { UnpairService } from '../unpair/UnpairService';
import type { ConversationContext } from './context';
import { DraftStore } from './DraftStore';
import type { EnvelopeQueue } from './EnvelopeQueue';
import { Inbox } from './Inbox';
import { MessageSender } from './MessageSender';
import { Outbox } from './Outbox';
import { ReceiptProcessor } from './ReceiptProcessor';
import { Timeline } from './Timeline';

/** Wires up and runs the messaging services of a sealed pairing. */
export class Conversation {
  readonly pairing: SealedPairing;
  readonly timeline: Timeline;
  readonly sender: MessageSender;
  readonly drafts: DraftStore;
  readonly unpair: UnpairService;

  private readonly outbox: Outbox;
  private readonly stopFunctions: (() => void)[];

  constructor(
    context: ConversationContext,
    queue: EnvelopeQueue,
    eraseDevice: (finalEnvelope?: FinalEnvelope) => Promise<void>,
  ) {
    this.pairing = context.pairing;
    this.outbox = new Outbox(context);
    this.timeline = new Timeline(context);
    this.sender = new MessageSender(context, this.outbox);
    this.drafts = new DraftStore(context.database);
    this.unpair = new UnpairService(context, this.outbox, eraseDevice);
    this.stopFunctions = [
      this.unpair.start(),
      this.timeline.start(),
      this.outbox.start(),
      new Inbox(context, queue).start(),
      new ReceiptProcessor(context).start(),
    ];
  }

  /** Resolves when the outbox is empty or cannot make progress. */
  waitForOutbox(): Promise<void> {
    return this.outbox.waitUntilIdle();
  }

  stop(): void {
    for (const stopService of this.stopFunctions) stopService();
  }
}
