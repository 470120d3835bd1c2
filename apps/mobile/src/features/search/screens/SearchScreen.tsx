import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { HistoryScreen, QueryStatus, SkeletonRows } from '@/features/history';
import type { RootScreenProps } from '@/navigation/routes';

import { ResultList } from '../components/ResultList';
import { SearchBar } from '../components/SearchBar';
import { useSearchResults } from '../hooks/useSearchResults';
import { styles } from './styles/SearchScreen.styles';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const search = useSearchResults(text);

  return (
    <HistoryScreen>
      <SearchBar text={text} onChangeText={setText} onBack={() => navigation.goBack()} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {search.status === 'loaded' ? (
          <ResultList results={search.data} onEndReached={search.loadNextPage} />
        ) : (
          <QueryStatus
            status={search.status}
            placeholder={<SkeletonRows variant="row" />}
            onRetry={search.retryQuery}
          />
        )}
      </KeyboardAvoidingView>
    </HistoryScreen>
  );
}
