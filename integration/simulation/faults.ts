import { REQUEST_TIMEOUT_MS } from '@/relay';

import { waitUntil, type PacketFilter } from '../support';
import type { SimulatedClient } from './SimulatedClient';
import type { SimulatedRelay } from './SimulatedRelay';

export interface FaultTiming {
  /** How many matching packets pass before the fault fires. */
  packetIndex: number;
  chunkIndex: number;
  /** How many durable writes pass between that packet and a client kill. */
  writeCount: number;
}

interface FaultContext {
  client: SimulatedClient;
  relay: SimulatedRelay;
  timing: FaultTiming;
  /** Aborts when the round's traffic has ended. */
  signal: AbortSignal;
}

/** Resolves to whether the fault fired. */
type Fault = (context: FaultContext) => Promise<boolean>;

/** `subscribe` returns its unsubscribe function. Resolves to false if `signal` aborts first. */
function waitForTrigger(signal: AbortSignal, subscribe: (onTrigger: () => void) => () => void) {
  return new Promise<boolean>((resolve) => {
    const settlePromise = () => {
      unsubscribe();
      signal.removeEventListener('abort', settlePromise);
      resolve(!signal.aborted);
    };
    const unsubscribe = subscribe(settlePromise);
    signal.addEventListener('abort', settlePromise);
  });
}

/** Passes the matching packet at `packetIndex` to `handlePacket`, which by default forwards it. */
function waitForPacket(
  { client, timing, signal }: FaultContext,
  filter: PacketFilter,
  handlePacket = (forward: () => void) => forward(),
): Promise<boolean> {
  let matchCount = 0;
  return waitForTrigger(signal, (onTrigger) =>
    client.interceptPackets(filter, (forward) => {
      if (matchCount++ < timing.packetIndex) return forward();
      onTrigger();
      handlePacket(forward);
    }),
  );
}

function disconnectAtPacket(context: FaultContext, filter: PacketFilter): Promise<boolean> {
  return waitForPacket(context, filter, () => context.client.proxy.disconnect());
}

/** The connection stays open, so the client learns of the loss only from its request timeout. */
async function dropPacket(context: FaultContext, filter: PacketFilter, onDrop = () => {}) {
  if (!(await waitForPacket(context, filter, onDrop))) return false;
  await waitUntil(() => context.client.isNetworkIdle);
  context.client.device.clock.advance(REQUEST_TIMEOUT_MS);
  return true;
}

function dropTransfer({ client, timing, signal }: FaultContext): Promise<boolean> {
  const { chunks } = client.proxy;
  return waitForTrigger(signal, (onTrigger) => {
    chunks.disconnectAtChunk(timing.chunkIndex, onTrigger);
    return () => chunks.clearFault();
  });
}

async function killClient(context: FaultContext): Promise<boolean> {
  if (!(await waitForPacket(context, { kind: 'request' }))) return false;
  const { device } = context.client;
  const pendingKill = waitForTrigger(context.signal, (onKill) => device.isRunning.listen(onKill));
  device.killAfterWrites(context.timing.writeCount);
  const wasKilled = await pendingKill;
  // Cancels the kill if the round ended with fewer than `writeCount` further writes.
  device.killAfterWrites(Infinity);
  return wasKilled;
}

async function killRelay(context: FaultContext): Promise<boolean> {
  if (!(await waitForPacket(context, { kind: 'response' }))) return false;
  await context.relay.process.restart();
  return true;
}

async function disconnectDatabase(context: FaultContext): Promise<boolean> {
  // By the first acknowledgements, the relay is running all three kinds of write.
  if (!(await waitForPacket(context, { kind: 'request', event: 'envelope:ack' }))) return false;
  return (await context.relay.terminateDatabaseConnections()) > 0;
}

export const FAULTS = {
  droppedConnection: (context) => disconnectAtPacket(context, { kind: 'event' }),
  droppedTransfer: dropTransfer,
  halfOpenConnection: (context) =>
    dropPacket(context, { kind: 'request' }, () => context.client.proxy.simulateHalfOpen()),
  lostSendResponse: (context) => dropPacket(context, { kind: 'response', event: 'envelope:send' }),
  lostEnvelopeAck: (context) => dropPacket(context, { kind: 'request', event: 'envelope:ack' }),
  lostEnvelopeAckResponse: (context) =>
    dropPacket(context, { kind: 'response', event: 'envelope:ack' }),
  // An event has no timeout, and TCP loses one only together with its connection.
  lostReceipt: (context) => disconnectAtPacket(context, { event: 'envelope:delivered' }),
  lostReceiptAck: (context) => dropPacket(context, { kind: 'request', event: 'receipt:ack' }),
  lostReceiptAckResponse: (context) =>
    dropPacket(context, { kind: 'response', event: 'receipt:ack' }),
  clientKill: killClient,
  relayKill: killRelay,
  databaseDisconnect: disconnectDatabase,
} satisfies Record<string, Fault>;

export type FaultKind = keyof typeof FAULTS;
export const FAULT_KINDS = Object.keys(FAULTS) as FaultKind[];
