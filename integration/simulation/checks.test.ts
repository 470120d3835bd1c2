import { findHistoryViolations, findStatusViolations, type Statuses } from './checks';

describe('findHistoryViolations', () => {
  const first = { body: 'first', photoDigest: null };
  const photo = { body: 'photo', photoDigest: 'digest' };
  const second = { body: 'second', photoDigest: null };
  const expected = [first, photo, second];

  it('accepts a text that overtook a photo', () => {
    expect(findHistoryViolations(expected, [first, second, photo])).toEqual([]);
  });

  it.each([
    { stored: [first, photo], violation: '"second" is stored 0 times' },
    { stored: [...expected, first], violation: '"first" is stored 2 times' },
    { stored: [second, photo, first], violation: '"second" is out of order' },
    { stored: [...expected, { ...first, body: 'third' }], violation: '"third" was never sent' },
    {
      stored: [first, { ...photo, photoDigest: 'other' }, second],
      violation: '"photo" has different photo bytes',
    },
  ])('reports that $violation', ({ stored, violation }) => {
    expect(findHistoryViolations(expected, stored)).toEqual([violation]);
  });
});

describe('findStatusViolations', () => {
  const buildStatuses = (status: string): Statuses => new Map([['photo', status]]);
  const findViolations = (previous: string, current: string, recipient: string) =>
    findStatusViolations(buildStatuses(previous), buildStatuses(current), buildStatuses(recipient));

  it('accepts delivered once the recipient has stored the message', () => {
    expect(findViolations('sent', 'delivered', 'delivered')).toEqual([]);
  });

  it('reports delivered while the recipient is still downloading', () => {
    expect(findViolations('sent', 'delivered', 'queued')).toEqual([
      '"photo" is delivered before the recipient has stored it',
    ]);
  });

  it.each(['queued', 'failed'])('reports a change from sent to %s', (status) => {
    expect(findViolations('sent', status, 'delivered')).toEqual([
      `"photo" changed from sent to ${status}`,
    ]);
  });
});
