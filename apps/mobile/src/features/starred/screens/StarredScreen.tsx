import { HistoryScreen, QueryStatus, SkeletonRows } from '@/features/history';
import type { RootScreenProps } from '@/navigation/routes';
import { TopBar } from '@/shared/components';

import { StarredList } from '../components/StarredList';
import { useStarredList } from '../hooks/useStarredList';

export function StarredScreen({ navigation }: RootScreenProps<'Starred'>) {
  const starred = useStarredList();

  return (
    <HistoryScreen>
      <TopBar title="Starred messages" onBack={() => navigation.goBack()} />
      {starred.status === 'loaded' ? (
        <StarredList messages={starred.data} onUnstar={starred.removeStar} />
      ) : (
        <QueryStatus
          status={starred.status}
          placeholder={<SkeletonRows variant="card" />}
          onRetry={starred.retryQuery}
        />
      )}
    </HistoryScreen>
  );
}
