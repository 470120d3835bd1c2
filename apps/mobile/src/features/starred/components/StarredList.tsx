import { HistoryList, HistoryRow, useJumpToMessage } from '@/features/history';
import type { Message } from '@/services';
import { IconButton, StatusPanel } from '@/shared/components';

const MAX_LINE_COUNT = 4;

interface StarredListProps {
  messages: Message[];
  onUnstar: (messageId: string) => void;
}

export function StarredList({ messages, onUnstar }: StarredListProps) {
  const jumpToMessage = useJumpToMessage();

  if (messages.length === 0) {
    return (
      <StatusPanel
        icon="star-outline"
        title="Nothing starred yet"
        description="Hold a message and tap Star to keep it here. Stars are private."
      />
    );
  }

  return (
    <HistoryList
      data={messages}
      keyExtractor={(message) => message.id}
      getMessages={(message) => [message]}
      renderItem={({ item }) => (
        <HistoryRow
          variant="card"
          message={item}
          maxLineCount={MAX_LINE_COUNT}
          onPress={() => jumpToMessage(item.id)}
          action={
            <IconButton
              icon="star"
              label="Unstar"
              color="primary"
              onPress={() => onUnstar(item.id)}
            />
          }
        />
      )}
    />
  );
}
