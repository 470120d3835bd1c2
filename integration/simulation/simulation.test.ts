import { seed } from '@/crypto/__tests__/support/seed';

import { runSimulation } from './runSimulation';

// Longer than a round's recovery timeout, whose error names the seed and the faults.
jest.setTimeout(120_000);

it('delivers every message once, intact and in order through every kind of fault', async () => {
  const { violations } = await runSimulation({ seed, minMessageCount: 420, minFaultCount: 28 });

  expect(violations).toEqual([]);
});
