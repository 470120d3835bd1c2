import { jest } from '@jest/globals';
import pg from 'pg';

import { WriteBatcher } from '../src/shared/database/WriteBatcher.js';

const executeStatement = jest.fn<(inputs: string[]) => Promise<void>>();

async function submitWrites(inputs: string[]): Promise<string[]> {
  const batcher = new WriteBatcher(executeStatement);
  const results = await Promise.allSettled(inputs.map((input) => batcher.submitWrite(input)));
  return results.map((result) => result.status);
}

beforeEach(() => {
  executeStatement.mockReset().mockResolvedValue();
});

describe('WriteBatcher', () => {
  it('executes concurrent writes as one statement', async () => {
    await submitWrites(['first', 'second']);

    expect(executeStatement.mock.calls).toEqual([[['first', 'second']]]);
  });

  it('fails only the write that PostgreSQL rejects', async () => {
    const error = new pg.DatabaseError('constraint violation', 0, 'error');
    executeStatement.mockImplementation((inputs) =>
      inputs.includes('invalid') ? Promise.reject(error) : Promise.resolve(),
    );

    const statuses = await submitWrites(['first', 'invalid', 'third']);

    expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('fails every write of a batch whose connection is lost', async () => {
    executeStatement.mockRejectedValueOnce(new Error('Connection terminated unexpectedly'));

    const statuses = await submitWrites(['first', 'second']);

    expect(statuses).toEqual(['rejected', 'rejected']);
  });
});
