import { commitRoom, connectClient, createWaitingRoom } from './fixtures.js';
import type { TestDatabase } from './TestDatabase.js';
import type { TestRelay } from './TestRelay.js';

/** Resolves once `processCount` relays receive each other's signals. */
export async function waitForListeners(
  database: TestDatabase,
  processCount: number,
): Promise<void> {
  await database.waitForRow(
    `select from pg_stat_activity
     where datname = current_database() and state = 'idle' and query like 'LISTEN%'
     having count(*) = ${processCount}`,
  );
}

/** The initiator is connected to `firstRelay`, and the joiner to `secondRelay`. */
export async function joinAcrossRelays(firstRelay: TestRelay, secondRelay: TestRelay) {
  const room = await createWaitingRoom(firstRelay);
  const joiner = await connectClient(secondRelay);
  await joiner.emitWithAck('room:join', { codeHash: room.codeHash });
  await room.initiator.waitForPayloads('peer:joined');
  return { ...room, joiner };
}

export async function pairAcrossRelays(firstRelay: TestRelay, secondRelay: TestRelay) {
  return commitRoom(await joinAcrossRelays(firstRelay, secondRelay));
}
