import type { FinalEnvelope } from '@/storage';

import { FileCleaner } from '../attachments/FileCleaner';
import { TransferService } from '../attachments/TransferService';
import { MessageChanger } from '../changes/MessageChanger';
import { DisappearingService } from '../disappearing/DisappearingService';
import { HistoryService } from '../history/HistoryService';
import type { EnvelopeQueue } from '../inbox/EnvelopeQueue';
import { Inbox } from '../inbox/Inbox';
import { MediaReader } from '../media/MediaReader';
import type { MediaSelection } from '../media/MediaSelection';
import { MediaSender } from '../media/MediaSender';
import { VoiceRecorder, type UnsavedRecordingStore } from '../media/VoiceRecorder';
import { DraftStore } from '../messaging/DraftStore';
import { SendService } from '../messaging/SendService';
import { Timeline } from '../messaging/Timeline';
import { Outbox } from '../outbox/Outbox';
import { ReceiptProcessor } from '../outbox/ReceiptProcessor';
import type { SealedPairing } from '../pairing';
import { ConversationSettings } from '../settings/ConversationSettings';
import type { ConversationContext } from '../shared/conversationContext';
import { TypingService } from '../typing/TypingService';
import { UnpairService } from '../unpair/UnpairService';

interface ConversationOptions {
  envelopeQueue: EnvelopeQueue;
  mediaSelection: MediaSelection;
  unsavedRecording: UnsavedRecordingStore;
  eraseDevice: (finalEnvelope?: FinalEnvelope) => Promise<void>;
}

/** Wires up the services of a sealed pairing, which run until `context.stopSignal` aborts. */
export class Conversation {
  readonly pairing: SealedPairing;
  readonly timeline: Timeline;
  readonly sender: SendService;
  readonly drafts: DraftStore;
  readonly actions: MessageChanger;
  readonly history: HistoryService;
  readonly disappearing: DisappearingService;
  readonly typing: TypingService;
  readonly settings: ConversationSettings;
  readonly transfers: TransferService;
  readonly mediaSender: MediaSender;
  readonly mediaReader: MediaReader;
  readonly voiceRecorder: VoiceRecorder;
  readonly unpair: UnpairService;

  private readonly outbox: Outbox;

  constructor(context: ConversationContext, options: ConversationOptions) {
    this.pairing = context.pairing;
    this.outbox = new Outbox(context);
    this.timeline = new Timeline(context);
    this.sender = new SendService(context, this.outbox);
    this.drafts = new DraftStore(context);
    this.actions = new MessageChanger(context, this.outbox);
    this.history = new HistoryService(context);
    this.disappearing = new DisappearingService(context, this.outbox);
    this.typing = new TypingService(context);
    this.settings = new ConversationSettings(context.database);
    this.transfers = new TransferService(context, this.outbox);
    this.mediaSender = new MediaSender(context, options.mediaSelection, this.sender);
    this.mediaReader = new MediaReader(context);
    this.voiceRecorder = new VoiceRecorder(context, this.sender, options.unsavedRecording);
    this.unpair = new UnpairService(context, this.outbox, options.eraseDevice);

    const runningServices = [
      this.unpair,
      this.disappearing,
      this.timeline,
      this.history,
      this.drafts,
      this.typing,
      this.outbox,
      this.transfers,
      new Inbox(context, options.envelopeQueue),
      new ReceiptProcessor(context, this.outbox),
      new FileCleaner(context),
    ];
    for (const service of runningServices) service.start();
  }

  /** Resolves when the uploads and the outbox are done, or cannot make progress. */
  async waitUntilSent(): Promise<void> {
    await this.transfers.waitForUploads();
    await this.outbox.waitUntilIdle();
  }
}
