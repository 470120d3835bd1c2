import { startOfMonth } from 'date-fns/startOfMonth';
import { chunk, groupBy, orderBy } from 'es-toolkit';

import type { MediaMessage } from '@/services';

export const COLUMN_COUNT = 3;

export type StorageView = 'gallery' | 'largest';

export type StorageItem = { key: string } & (
  | { type: 'month'; timestamp: number }
  | { type: 'tiles'; messages: MediaMessage[] }
  | { type: 'file'; message: MediaMessage }
);

export function buildStorageItems(messages: MediaMessage[], view: StorageView): StorageItem[] {
  return view === 'gallery' ? buildGalleryItems(messages) : buildFileItems(messages);
}

export function getItemMessages(item: StorageItem): MediaMessage[] {
  if (item.type === 'month') return [];
  return item.type === 'tiles' ? item.messages : [item.message];
}

/** Photos and videos, newest first, in rows of COLUMN_COUNT below a heading for each month. */
function buildGalleryItems(messages: MediaMessage[]): StorageItem[] {
  const visualMessages = messages.filter(({ kind }) => kind !== 'voice');
  const messagesByMonth = groupBy(
    orderBy(visualMessages, ['createdAt', 'sequence'], ['desc', 'desc']),
    ({ createdAt }) => startOfMonth(createdAt).toISOString(),
  );

  return Object.entries(messagesByMonth).flatMap(([month, monthMessages]): StorageItem[] => [
    { type: 'month', key: month, timestamp: Date.parse(month) },
    ...chunk(monthMessages, COLUMN_COUNT).map((row, rowIndex): StorageItem => ({
      type: 'tiles',
      key: `${month}/${rowIndex}`,
      messages: row,
    })),
  ]);
}

function buildFileItems(messages: MediaMessage[]): StorageItem[] {
  const sortedMessages = orderBy(messages, [({ attachment }) => attachment.sizeBytes], ['desc']);
  return sortedMessages.map((message) => ({ type: 'file', key: message.id, message }));
}
