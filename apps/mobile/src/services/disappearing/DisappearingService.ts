import { computed, type ReadableAtom } from 'nanostores';

import type { CancelTimer } from '@/platform';
import type { DisappearingSetting, MessageRecord } from '@/storage';

import { deleteLocalMessage } from '../changes/applyChanges';
import type { Outbox } from '../outbox/Outbox';
import { createPayloadHeader } from '../payloads/payloadBuilders';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { applyDisappearingPayload } from './disappearingSetting';

const EXPIRY_PAGE_SIZE = 100;

/** A file that is still downloading has not been displayed. */
function isAwaitingDisplay({ isOutgoing, status, lifetimeMs, expiresAt }: MessageRecord): boolean {
  const isDownloadPending = status === 'queued' || status === 'paused';
  return !isOutgoing && !isDownloadPending && lifetimeMs !== null && expiresAt === null;
}

/** The shared timer setting, and the deletion of each message when its time is up. */
export class DisappearingService {
  readonly setting: ReadableAtom<DisappearingSetting>;

  private readonly worker: BackgroundWorker;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
  ) {
    this.setting = computed(
      context.database.preferences,
      ({ disappearing }) => disappearing.setting,
    );
    this.worker = new BackgroundWorker(context, () => this.deleteExpiredMessages());
  }

  start(): void {
    const { database, adapters, stopSignal } = this.context;
    runOnAbort(stopSignal, [
      database.onMessagesChanged((changes) => {
        const hasTimer = changes.some(
          ({ type, message }) => type === 'updated' && message.expiresAt !== null,
        );
        if (hasTimer) this.worker.schedule();
      }),
      // Timers do not run while the app is suspended.
      adapters.appStateMonitor.visibility.subscribe(() => this.worker.schedule()),
      () => this.cancelTimer?.(),
    ]);
  }

  changeSetting(setting: DisappearingSetting): Promise<void> {
    const { database, clock, pairing } = this.context;
    return database.runTransaction(async (repositories) => {
      const current = await repositories.preferences.get('disappearing');
      if (setting === current.setting) return;
      const revision = current.revision + 1;
      const payload = {
        ...createPayloadHeader(clock),
        type: 'disappearing',
        setting,
        revision,
      } as const;
      await applyDisappearingPayload(repositories, payload, {
        authorRole: pairing.role,
        isOutgoing: true,
      });
      await this.outbox.enqueuePayload(repositories, payload);
    });
  }

  /** Starts the timers of received messages that are on screen for the first time. */
  async markDisplayed(displayedMessages: MessageRecord[]): Promise<void> {
    const candidates = displayedMessages.filter(isAwaitingDisplay);
    if (candidates.length === 0) return;

    const { database, clock } = this.context;
    await database.runTransaction(async ({ messages }) => {
      for (const { id } of candidates) {
        const message = await messages.findById(id);
        if (!message?.lifetimeMs || !isAwaitingDisplay(message)) continue;
        await messages.update(id, { expiresAt: clock.now() + message.lifetimeMs });
      }
    });
  }

  /** Uses one transaction, so that after a launch no screen can load an expired message. */
  private async deleteExpiredMessages(): Promise<boolean> {
    const { database, clock, stopSignal } = this.context;
    const nextExpiry = await database.runTransaction(async (repositories) => {
      let page;
      do {
        page = await repositories.history.listExpiring(EXPIRY_PAGE_SIZE);
        for (const message of page) {
          const { expiresAt } = message;
          if (expiresAt !== null && expiresAt > clock.now()) return expiresAt;
          await deleteLocalMessage(repositories, message);
        }
      } while (page.length === EXPIRY_PAGE_SIZE);
      return null;
    });

    this.cancelTimer?.();
    if (nextExpiry !== null && !stopSignal.aborted) {
      this.cancelTimer = clock.startTimer(() => this.worker.schedule(), nextExpiry - clock.now());
    }
    return false;
  }
}
