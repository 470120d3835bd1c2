import { createNanoEvents } from 'nanoevents';

import type { IncomingEnvelope, RelayConnection } from '@/relay';

const ENVELOPE_EVENT_NAMES = [
  'envelope:new',
  'unpair:request',
  'unpair:confirm',
  'unpair:decline',
  'burn:notice',
] as const;

/**
 * Received envelopes that are not yet committed. It listens for the whole session, because the
 * peer's first envelope can arrive before this phone has stored the pairing as sealed.
 */
export class EnvelopeQueue {
  private readonly envelopes: IncomingEnvelope[] = [];
  private readonly emitter = createNanoEvents<{ added: () => void }>();

  constructor(relay: RelayConnection) {
    for (const eventName of ENVELOPE_EVENT_NAMES) {
      relay.on(eventName, (envelope) => {
        this.envelopes.push(envelope);
        this.emitter.emit('added');
      });
    }
  }

  onEnvelopeAdded(listener: () => void): () => void {
    return this.emitter.on('added', listener);
  }

  peekOldest(count: number): IncomingEnvelope[] {
    return this.envelopes.slice(0, count);
  }

  removeOldest(count: number): void {
    this.envelopes.splice(0, count);
  }
}
