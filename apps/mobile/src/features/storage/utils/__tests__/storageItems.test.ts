import type { MediaMessage } from '@/services';

import { buildStorageItems, getItemMessages, type StorageView } from '../storageItems';

function buildMedia(id: string, { kind = 'photo', date = '2027-01-09T12:00', sizeBytes = 1 } = {}) {
  return { id, kind, createdAt: Date.parse(date), attachment: { sizeBytes } } as MediaMessage;
}

/** Returns the first day of each month, and the ids of each row. */
function listRows(messages: MediaMessage[], view: StorageView) {
  return buildStorageItems(messages, view).map((item) =>
    item.type === 'month'
      ? new Date(item.timestamp).toDateString()
      : getItemMessages(item).map(({ id }) => id),
  );
}

describe('buildStorageItems', () => {
  it('groups the gallery by local month, newest first', () => {
    const messages = [
      buildMedia('a', { date: '2026-01-15T12:00' }),
      buildMedia('b', { date: '2026-12-31T23:59' }),
      buildMedia('c', { date: '2027-01-01T00:00' }),
      buildMedia('d', { date: '2027-01-02T00:00' }),
    ];

    expect(listRows(messages, 'gallery')).toEqual([
      'Fri Jan 01 2027',
      ['d', 'c'],
      'Tue Dec 01 2026',
      ['b'],
      'Thu Jan 01 2026',
      ['a'],
    ]);
  });

  it('omits voice notes from the gallery', () => {
    expect(listRows([buildMedia('a', { kind: 'voice' })], 'gallery')).toEqual([]);
  });

  it('orders every kind by descending size', () => {
    const messages = [
      buildMedia('a', { sizeBytes: 9 }),
      buildMedia('b', { kind: 'voice', sizeBytes: 100 }),
      buildMedia('c', { kind: 'video', sizeBytes: 20 }),
    ];

    expect(listRows(messages, 'largest')).toEqual([['b'], ['c'], ['a']]);
  });
});
