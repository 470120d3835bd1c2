import { useCallback, useEffect, useState } from 'react';

import type { Conversation, Message } from '@/services';
import { useConversation, useHistoryQuery } from '@/shared/hooks';

const DEBOUNCE_DELAY_MS = 150;

interface SearchRequest {
  query: string;
  pageCount: number;
}

export interface SearchResults extends SearchRequest {
  messages: Message[];
  hasMore: boolean;
}

export function useSearchResults(text: string) {
  const { history } = useConversation();
  const query = text.trim();
  const [request, setRequest] = useState<SearchRequest>({ query, pageCount: 1 });
  const results = useHistoryQuery(
    useCallback(() => loadPages(history, request), [history, request]),
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setRequest({ query, pageCount: 1 }), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  function loadNextPage() {
    const { data } = results;
    if (data?.hasMore && data.query === query) setRequest({ query, pageCount: data.pageCount + 1 });
  }

  // Earlier results stay visible during a search, but an empty query has none to show.
  const isFirstSearchPending = request.query !== '' && results.data?.query === '';
  if (isFirstSearchPending) return { ...results, status: 'loading' as const, loadNextPage };

  return { ...results, loadNextPage };
}

/** Reads from the first page each time, so that an edit or a deletion on any page is applied. */
async function loadPages(
  history: Conversation['history'],
  request: SearchRequest,
): Promise<SearchResults> {
  const messages: Message[] = [];
  let hasMore = request.query !== '';
  for (let pageIndex = 0; hasMore && pageIndex < request.pageCount; pageIndex++) {
    const page = await history.searchMessages(request.query, messages.at(-1)?.sequence);
    messages.push(...page.messages);
    hasMore = page.hasMore;
  }
  return { ...request, messages, hasMore };
}
