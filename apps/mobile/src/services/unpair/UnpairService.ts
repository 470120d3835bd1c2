import { invariant } from 'es-toolkit';
import { computed, type ReadableAtom } from 'nanostores';

import type { FinalEnvelope, Repositories, UnpairRecord } from '@/storage';

import type { Outbox } from '../outbox/Outbox';
import { insertNotice, type NoticeCode } from '../payloads/notices';
import type { Payload } from '../payloads/payload';
import { createPayloadHeader } from '../payloads/payloadBuilders';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';
import { canEraseAlone, getUnpairState, type UnpairState } from './unpairState';

/** Ends a pairing. Only this phone's user, or the peer's confirmation of their request, erases. */
export class UnpairService {
  readonly state: ReadableAtom<UnpairState>;

  private readonly record: ReadableAtom<UnpairRecord>;

  constructor(
    private readonly context: ConversationContext,
    private readonly outbox: Outbox,
    private readonly eraseDevice: (finalEnvelope?: FinalEnvelope) => Promise<void>,
  ) {
    this.record = computed(context.database.preferences, (preferences) => preferences.unpair);
    this.state = computed([this.record, context.relay.roomState], getUnpairState);
  }

  start(): void {
    const unsubscribe = this.record.subscribe(({ outcome }) => {
      if (outcome === 'confirmed') void this.eraseDevice();
    });
    runOnAbort(this.context.stopSignal, [unsubscribe]);
  }

  /** `messageCount` includes the media messages. */
  countHistory(): Promise<{ messageCount: number; mediaCount: number }> {
    return this.context.database.runTransaction(({ history }) => history.countAll());
  }

  requestUnpair(): Promise<void> {
    const header = createPayloadHeader(this.context.clock);
    return this.context.database.runTransaction(async (repositories) => {
      const record = await repositories.preferences.get('unpair');
      if (record.outgoingRequest) return;
      const revision = record.ownRevision + 1;
      await repositories.preferences.set('unpair', {
        ...record,
        outgoingRequest: { id: header.id, requestedAt: header.sentAt },
        ownRevision: revision,
      });
      const payload = { ...header, type: 'unpairRequest', revision } as const;
      await this.outbox.enqueuePayload(repositories, payload);
    });
  }

  withdrawRequest(): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      const { outgoingRequest } = await repositories.preferences.get('unpair');
      if (outgoingRequest)
        await this.sendDecline(repositories, outgoingRequest.id, 'unpairWithdrawn');
    });
  }

  declineRequest(): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      const record = await repositories.preferences.get('unpair');
      if (!record.incomingRequestId) return;
      await repositories.preferences.set('unpair', { ...record, incomingRequestId: null });
      await this.sendDecline(repositories, record.incomingRequestId, 'unpairDeclined');
    });
  }

  /** Does nothing when the request has been withdrawn meanwhile. */
  async confirmRequest(): Promise<void> {
    const requestId = this.record.get().incomingRequestId;
    if (!requestId) return;
    const header = createPayloadHeader(this.context.clock);
    await this.eraseWithFinalPayload({ ...header, type: 'unpairConfirm', requestId });
  }

  async eraseAlone(): Promise<void> {
    const state = this.state.get();
    const header = createPayloadHeader(this.context.clock);
    invariant(canEraseAlone(state, header.sentAt), `cannot erase alone in status ${state.status}`);
    await this.eraseWithFinalPayload({ ...header, type: 'eraseNotice' });
  }

  /** Ends this phone's own request too, if it crossed the one that `requestId` names. */
  private async sendDecline(repositories: Repositories, requestId: string, code: NoticeCode) {
    const record = await repositories.preferences.get('unpair');
    const revision = record.ownRevision + 1;
    await repositories.preferences.set('unpair', {
      ...record,
      outgoingRequest: null,
      ownRevision: revision,
    });
    const header = createPayloadHeader(this.context.clock);
    const payload = { ...header, type: 'unpairDecline', requestId, revision } as const;
    await this.outbox.enqueuePayload(repositories, payload);
    await insertNotice(repositories, header, { code, isOutgoing: true });
  }

  private async eraseWithFinalPayload(payload: Payload): Promise<void> {
    await this.eraseDevice(await this.outbox.encryptFinalEnvelope(payload));
  }
}
