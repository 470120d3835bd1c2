import type { Message } from '@/services';

import { buildMessage, NOON } from '../../test-support/buildMessage';
import { buildListItems, MAX_GROUP_GAP_MS, type ListItem } from '../listItems';

const MIDNIGHT = new Date(2027, 0, 10).getTime();
const MESSAGES_ACROSS_MIDNIGHT = [
  buildMessage(1, { createdAt: MIDNIGHT - 1 }),
  buildMessage(2, { createdAt: MIDNIGHT }),
];

function buildItems(
  messages: Message[],
  options: { hasOlder?: boolean; firstUnreadId?: string } = {},
) {
  return buildListItems({ messages, hasOlder: false, firstUnreadId: null, ...options });
}

function getTypes(items: ListItem[]) {
  return items.map((item) => item.type);
}

function getGroupEndFlags(items: ListItem[]) {
  return items.filter((item) => item.type === 'message').map((item) => item.isLastInGroup);
}

describe('grouping', () => {
  it('groups consecutive messages from one sender', () => {
    const items = buildItems([buildMessage(1), buildMessage(2), buildMessage(3)]);

    expect(getGroupEndFlags(items)).toEqual([false, false, true]);
  });

  it('ends a group when the sender changes', () => {
    const items = buildItems([buildMessage(1), buildMessage(2, { isOutgoing: true })]);

    expect(getGroupEndFlags(items)).toEqual([true, true]);
  });

  it('keeps a group across a gap of MAX_GROUP_GAP_MS', () => {
    const items = buildItems([
      buildMessage(1),
      buildMessage(2, { createdAt: NOON + MAX_GROUP_GAP_MS }),
    ]);

    expect(getGroupEndFlags(items)).toEqual([false, true]);
  });

  it('ends a group at a longer gap', () => {
    const items = buildItems([
      buildMessage(1),
      buildMessage(2, { createdAt: NOON + MAX_GROUP_GAP_MS + 1 }),
    ]);

    expect(getGroupEndFlags(items)).toEqual([true, true]);
  });

  it('ends a group at midnight', () => {
    const items = buildItems(MESSAGES_ACROSS_MIDNIGHT);

    expect(getGroupEndFlags(items)).toEqual([true, true]);
  });

  it('ends a group at the unread marker', () => {
    const items = buildItems([buildMessage(1), buildMessage(2)], { firstUnreadId: 'message-2' });

    expect(getGroupEndFlags(items)).toEqual([true, true]);
  });
});

describe('day labels', () => {
  it('inserts one label for the messages of one day', () => {
    const items = buildItems([buildMessage(1), buildMessage(2)]);

    expect(getTypes(items)).toEqual(['dayLabel', 'message', 'message']);
  });

  it('inserts a label where the day changes', () => {
    const items = buildItems(MESSAGES_ACROSS_MIDNIGHT);

    expect(getTypes(items)).toEqual(['dayLabel', 'message', 'dayLabel', 'message']);
  });

  it('omits the first label while older pages exist', () => {
    const items = buildItems([buildMessage(1)], { hasOlder: true });

    expect(getTypes(items)).toEqual(['message']);
  });

  it('keeps keys unique when clock skew repeats a day', () => {
    const items = buildItems([
      ...MESSAGES_ACROSS_MIDNIGHT,
      buildMessage(3, { createdAt: MIDNIGHT - 1 }),
    ]);

    expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
  });
});

describe('unread marker', () => {
  it('goes between the day label and the first unread message', () => {
    const items = buildItems(MESSAGES_ACROSS_MIDNIGHT, { firstUnreadId: 'message-2' });

    expect(getTypes(items)).toEqual(['dayLabel', 'message', 'dayLabel', 'unreadMarker', 'message']);
  });
});
