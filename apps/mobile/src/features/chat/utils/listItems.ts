import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@/services';

export const MAX_GROUP_GAP_MS = 5 * 60_000;

export type ListItem =
  | { type: 'dayLabel'; key: string; timestamp: number }
  | { type: 'unreadMarker'; key: string }
  | { type: 'typingIndicator'; key: string }
  | { type: 'notice'; key: string; message: Message }
  | { type: 'message'; key: string; message: Message; isLastInGroup: boolean };

interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
  firstUnreadId: string | null;
  hasTypingIndicator?: boolean;
}

/** Groups `messages` (oldest first) and inserts the rows that are not messages. */
export function buildListItems({
  messages,
  hasOlder,
  firstUnreadId,
  hasTypingIndicator = false,
}: MessageWindow): ListItem[] {
  const items: ListItem[] = [];

  messages.forEach((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    // While older pages exist, the first loaded message may be in the middle of its day.
    const isFirstOfDay = previous ? !isSameDay(previous.createdAt, message.createdAt) : !hasOlder;
    const isLastInGroup = !next || next.id === firstUnreadId || !isSameGroup(message, next);

    if (isFirstOfDay) {
      items.push({ type: 'dayLabel', key: `day-${message.id}`, timestamp: message.createdAt });
    }
    if (message.id === firstUnreadId) {
      items.push({ type: 'unreadMarker', key: `unread-${message.id}` });
    }
    if (message.kind === 'notice') {
      items.push({ type: 'notice', key: message.id, message });
    } else {
      items.push({ type: 'message', key: message.id, message, isLastInGroup });
    }
  });
  if (hasTypingIndicator) items.push({ type: 'typingIndicator', key: 'typing-indicator' });

  return items;
}

export function findUnreadMarkerIndex(items: ListItem[]): number | undefined {
  const index = items.findIndex((item) => item.type === 'unreadMarker');
  return index === -1 ? undefined : index;
}

function isSameGroup(message: Message, next: Message): boolean {
  return (
    next.kind !== 'notice' &&
    message.isOutgoing === next.isOutgoing &&
    isSameDay(message.createdAt, next.createdAt) &&
    Math.abs(next.createdAt - message.createdAt) <= MAX_GROUP_GAP_MS
  );
}
