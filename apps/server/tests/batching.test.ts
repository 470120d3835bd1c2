import { insertEnvelopes } from '../src/features/envelopes/insertEnvelopes.js';
import {
  acknowledgeEnvelopes,
  deleteReceipts,
} from '../src/features/envelopes/receiptRepository.js';
import { parseLimits } from '../src/shared/config/limits.js';
import { createBatchPool } from '../src/shared/database/client.js';
import { createLogger } from '../src/shared/utils/logger.js';
import {
  buildEnvelope,
  createPairedRoom,
  sendEnvelope,
  sendEnvelopes,
} from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const relay = setUpRelay();

function createTwoRooms() {
  return Promise.all([createPairedRoom(relay), createPairedRoom(relay)]);
}

describe('concurrent writes of two pairs', () => {
  it('keeps the order of each sender', async () => {
    const rooms = await createTwoRooms();

    const expected = await Promise.all(rooms.map((room) => sendEnvelopes(room, 20)));

    const received = rooms.map(({ joiner }) => joiner.waitForPayloads('envelope:new', 20));
    expect(await Promise.all(received)).toMatchObject(expected);
  });

  it('answers each sender separately when both name the same envelope', async () => {
    const rooms = await createTwoRooms();
    const envelope = buildEnvelope(rooms[0]);

    const results = await Promise.all(
      rooms.map(({ initiator }) => initiator.emitWithAck('envelope:send', envelope)),
    );

    expect(results).toEqual([{ ok: true }, { ok: false, error: 'not_room_member' }]);
  });

  it('gives each acknowledgement its own status', async () => {
    const [firstRoom, secondRoom] = await createTwoRooms();
    const delivered = await sendEnvelope(firstRoom);
    const rejected = await sendEnvelope(secondRoom);

    await Promise.all([
      firstRoom.joiner.emitWithAck('envelope:ack', { id: delivered.id }),
      secondRoom.joiner.emitWithAck('envelope:ack', { id: rejected.id, isRejected: true }),
    ]);

    const query = 'select envelope_id as id, status from receipts order by status';
    expect(await relay.database.queryRows(query)).toEqual([
      { id: delivered.id, status: 'delivered' },
      { id: rejected.id, status: 'failed' },
    ]);
  });
});

describe('a batch statement that is planned while its tables are empty', () => {
  /** Returns each scan of envelopes or receipts, with the plan line that holds its condition. */
  async function listScans(statementCall: string): Promise<string[]> {
    await relay.database.queryRows('vacuum analyze');
    const pool = createBatchPool(relay.database.url, createLogger('silent'));
    await insertEnvelopes(pool, [], parseLimits({}));
    await acknowledgeEnvelopes(pool, []);
    await deleteReceipts(pool, []);
    const { rows } = await pool.query({
      text: `explain execute ${statementCall}`,
      rowMode: 'array',
    });
    await pool.end();
    return rows.join('\n').match(/Scan.* on (envelopes|receipts) .*\n.*/g) ?? [];
  }

  it.each([
    `insert_envelopes('[]', 1, 1, 1, 1)`,
    `acknowledge_envelopes('[]')`,
    `delete_receipts('[]')`,
  ])('finds rows by primary key or ctid in %s', async (statementCall) => {
    const keyLookup: unknown = expect.stringMatching(/Index Cond: .+ AND .+|TID Cond/);

    const scans = await listScans(statementCall);

    expect(scans).toEqual([keyLookup, keyLookup]);
  });
});
