import { waitUntil } from '../support';
import { findStatusViolations, type Statuses } from './checks';
import { FAULTS, type FaultKind } from './faults';
import type { RoundPlan } from './roundPlan';
import type { SimulatedClient } from './SimulatedClient';
import type { SimulatedRelay } from './SimulatedRelay';

/** Added at each poll of an idle client: skips backoff, yet rarely times out a slow request. */
const IDLE_CLOCK_STEP_MS = 50;
const RECOVERY_TIMEOUT_MS = 30_000;

export interface Participants {
  initiator: SimulatedClient;
  joiner: SimulatedClient;
  relay: SimulatedRelay;
}

/**
 * Traffic in both directions with a few faults, then recovery. The system must recover unaided
 * before the next round, whose reconnections would otherwise conceal a stalled queue.
 */
export class Round {
  private readonly previousStatuses = new Map<SimulatedClient, Statuses>();

  constructor(
    private readonly participants: Participants,
    private readonly plan: RoundPlan,
  ) {}

  /** Resolves to the faults that fired. Rejects on a wrong status or an incomplete recovery. */
  async run(): Promise<FaultKind[]> {
    const { initiator, joiner, relay } = this.participants;
    const { messages, burstSize, faults } = this.plan;
    initiator.startRound();
    joiner.startRound();

    const traffic = new AbortController();
    const firedKinds: FaultKind[] = [];
    const injections = faults.map(async ({ kind, role, timing }) => {
      const context = { client: this.participants[role], relay, timing, signal: traffic.signal };
      if (await FAULTS[kind](context)) firedKinds.push(kind);
    });
    await Promise.all([
      ...injections,
      initiator.sendMessages(messages.initiator, burstSize),
      joiner.sendMessages(messages.joiner, burstSize),
      this.waitForRecovery().finally(() => traffic.abort()),
      // After a failure, a relay that is still restarting would outlive the cleanup.
    ]).finally(() => Promise.allSettled(injections));
    // A fault can fire on the round's last packet.
    await this.waitForRecovery();
    return firedKinds;
  }

  private async waitForRecovery(): Promise<void> {
    const { initiator, joiner } = this.participants;
    const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
    await waitUntil(async () => {
      const pendingWork = await this.describePendingWork();
      if (pendingWork === null) return true;
      if (Date.now() > deadline) {
        throw new Error(`RECOVERY_TIMEOUT_MS ${RECOVERY_TIMEOUT_MS} exceeded: ${pendingWork}`);
      }
      for (const client of [initiator, joiner]) {
        if (client.isNetworkIdle) client.device.clock.advance(IDLE_CLOCK_STEP_MS);
      }
      return false;
    }, Infinity);
  }

  private async describePendingWork(): Promise<string | null> {
    const { initiator, joiner, relay } = this.participants;
    if (!initiator.isLaunched || !joiner.isLaunched) return 'a client is launching';

    const statuses = new Map([
      ...this.verifyStatuses(initiator, joiner),
      ...this.verifyStatuses(joiner, initiator),
    ]);
    for (const { body } of Object.values(this.plan.messages).flat()) {
      const status = statuses.get(body) ?? 'absent';
      if (status !== 'delivered') return `"${body}" is ${status}`;
    }

    const tables = await relay.listNonEmptyTables();
    return tables.length > 0 ? `rows remain in ${tables.join(', ')}` : null;
  }

  /** Returns the sender's current statuses, or throws if one is wrong. */
  private verifyStatuses(sender: SimulatedClient, recipient: SimulatedClient): Statuses {
    const current = sender.readStatuses('outgoing');
    const previous = this.previousStatuses.get(sender) ?? new Map<string, string>();
    const [violation] = findStatusViolations(previous, current, recipient.readStatuses('incoming'));
    if (violation) throw new Error(violation);
    this.previousStatuses.set(sender, current);
    return current;
  }
}
