import { ActivityIndicator } from 'react-native';

import { HistoryList, HistoryRow, useJumpToMessage } from '@/features/history';
import { AppText, StatusPanel } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { useTheme } from '@/theme';

import type { SearchResults } from '../hooks/useSearchResults';
import { styles } from './styles/ResultList.styles';

interface ResultListProps {
  results: SearchResults;
  onEndReached: () => void;
}

export function ResultList({ results, onEndReached }: ResultListProps) {
  const { query, messages, hasMore } = results;
  const { colors } = useTheme();
  const jumpToMessage = useJumpToMessage();
  const countLabel = formatResultCount(results);
  useAnnouncement(messages.length > 0 ? countLabel : undefined);

  if (query === '') {
    return (
      <StatusPanel
        icon="search-outline"
        title="Search your messages"
        description="Find any text or caption. What you type stays on this phone."
      />
    );
  }

  if (messages.length === 0) {
    return (
      <StatusPanel
        icon="chatbubbles-outline"
        title="No results"
        description="Check the spelling, or try fewer or different words."
      />
    );
  }

  return (
    <HistoryList
      // A new query starts at the top.
      key={query}
      testID="search-results"
      data={messages}
      keyExtractor={(message) => message.id}
      getMessages={(message) => [message]}
      renderItem={({ item }) => (
        <HistoryRow message={item} query={query} onPress={() => jumpToMessage(item.id)} />
      )}
      ListHeaderComponent={
        <AppText role="heading" variant="overline" color="textMuted" style={styles.count}>
          {countLabel}
        </AppText>
      }
      ListFooterComponent={
        hasMore ? (
          <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />
        ) : null
      }
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

function formatResultCount({ messages, hasMore }: SearchResults): string {
  if (messages.length === 1) return '1 result';
  return `${messages.length.toLocaleString()}${hasMore ? '+' : ''} results`;
}
