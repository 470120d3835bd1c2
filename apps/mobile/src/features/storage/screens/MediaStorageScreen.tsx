import { HistoryScreen, QueryStatus } from '@/features/history';
import { useStoredMedia } from '@/features/media';
import type { RootScreenProps } from '@/navigation/routes';
import { TopBar } from '@/shared/components';

import { SelectionBar } from '../components/SelectionBar';
import { SkeletonGallery } from '../components/SkeletonGallery';
import { StorageList } from '../components/StorageList';
import { useItemSelection } from '../hooks/useItemSelection';

export function MediaStorageScreen({ navigation }: RootScreenProps<'MediaStorage'>) {
  const media = useStoredMedia();
  const messages = media.data ?? [];
  const selection = useItemSelection(messages);
  const action = selection.isActive
    ? { label: 'Cancel', onPress: selection.endSelection }
    : { label: 'Select', onPress: selection.startSelection };

  return (
    <HistoryScreen>
      <TopBar
        title="Media and storage"
        action={messages.length > 0 ? action : undefined}
        onBack={() => navigation.goBack()}
      />
      {media.status === 'loaded' ? (
        <StorageList messages={messages} selection={selection} />
      ) : (
        <QueryStatus
          status={media.status}
          placeholder={<SkeletonGallery />}
          onRetry={media.retryQuery}
        />
      )}
      {selection.isActive && (
        <SelectionBar messages={selection.messages} onDeleted={selection.endSelection} />
      )}
    </HistoryScreen>
  );
}
