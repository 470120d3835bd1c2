import type pg from 'pg';

/** An envelope sequence for each recipient. */
export type SequencesByDeviceId = Map<string, number>;

/**
 * Returns each recipient's newest pending envelope that was created from `start` to `end`, is not
 * silent, and has had no notification.
 */
export async function listUnnotifiedSequences(
  batchPool: pg.Pool,
  start: Date,
  end: Date,
): Promise<SequencesByDeviceId> {
  const { rows } = await batchPool.query<{ deviceId: string; sequence: number }>({
    name: 'list_unnotified_sequences',
    text: `
      -- Materialized, because the grouping could otherwise be planned as a primary key scan.
      with overdue as materialized (
        select recipient_device_id, sequence from envelopes
        -- Always true. event_name is the first column of the index on created_at.
        where event_name = any(enum_range(null::envelope_event))
          and created_at between $1 and $2 and is_silent is not true
      )
      select recipient_device_id as "deviceId", max(sequence)::float8 as sequence from overdue
      group by recipient_device_id
      having max(sequence) > (
        select notified_envelope_sequence from devices where devices.id = recipient_device_id
      )`,
    values: [start, end],
  });
  return new Map(rows.map((row) => [row.deviceId, row.sequence]));
}

/**
 * Returns the ids of the devices whose stored sequence was lower. Of several processes that pass
 * the same sequence, only one receives that device's id.
 */
export async function advanceNotifiedSequences(
  batchPool: pg.Pool,
  sequences: SequencesByDeviceId,
): Promise<string[]> {
  if (sequences.size === 0) return [];

  const { rows } = await batchPool.query<{ id: string }>({
    name: 'advance_notified_sequences',
    text: `
      with outdated as (
        select id, input.sequence
        from unnest($1::uuid[], $2::bigint[]) as input (id, sequence) join devices using (id)
        where notified_envelope_sequence < input.sequence
        order by id for no key update of devices
      )
      update devices set notified_envelope_sequence = outdated.sequence
      from outdated where devices.id = outdated.id
      returning devices.id`,
    values: [[...sequences.keys()], [...sequences.values()]],
  });
  return rows.map((row) => row.id);
}
