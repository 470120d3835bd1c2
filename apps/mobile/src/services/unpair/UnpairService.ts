import { invariant } from 'es-toolkit';
import { computed, type ReadableAtom } from 'nanostores';

import type { FinalEnvelope, Repositories, UnpairRecord } from '@/storage';

import type { Outbox } from '../outbox/Outbox';
import { insertNotice } from '../payloads/notices';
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
      const outgoingRequest = { id: header.id, requestedAt: header.sentAt };
      await repositories.preferences.set('unpair', { ...record, outgoingRequest });
      await this.outbox.enqueuePayload(repositories, { ...header, type: 'unpairRequest' });
    });
  }

  withdrawRequest(): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      const record = await repositories.preferences.get('unpair');
      if (!record.outgoingRequest) return;
      await repositories.preferences.set('unpair', { ...record, outgoingRequest: null });
      const header = await this.enqueueDecline(repositories, record.outgoingRequest.id);
      await insertNotice(repositories, header, { code: 'unpairWithdrawn', isOutgoing: true });
    });
  }

  /** Also withdraws this phone's own request, if the two requests crossed. */
  declineRequest(): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      const { incomingRequestId, outgoingRequest, outcome } =
        await repositories.preferences.get('unpair');
      if (!incomingRequestId) return;
      await repositories.preferences.set('unpair', {
        incomingRequestId: null,
        outgoingRequest: null,
        outcome,
      });
      const header = await this.enqueueDecline(repositories, incomingRequestId);
      await insertNotice(repositories, header, { code: 'unpairDeclined', isOutgoing: true });
      if (outgoingRequest) await this.enqueueDecline(repositories, outgoingRequest.id);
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

  private async enqueueDecline(repositories: Repositories, requestId: string) {
    const header = createPayloadHeader(this.context.clock);
    await this.outbox.enqueuePayload(repositories, { ...header, type: 'unpairDecline', requestId });
    return header;
  }

  private async eraseWithFinalPayload(payload: Payload): Promise<void> {
    await this.eraseDevice(await this.outbox.encryptFinalEnvelope(payload));
  }
}
