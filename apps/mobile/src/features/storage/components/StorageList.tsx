import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { HistoryList } from '@/features/history';
import type { MediaMessage } from '@/services';
import { AppText, Button, IconTile, StatusPanel } from '@/shared/components';
import { useDateFormat, useStyles } from '@/shared/hooks';

import type { ItemSelection } from '../hooks/useItemSelection';
import {
  buildStorageItems,
  getItemMessages,
  type StorageItem,
  type StorageView,
} from '../utils/storageItems';
import { FileRow } from './FileRow';
import { GalleryTile } from './GalleryTile';
import { buildStyles } from './styles/Gallery.styles';
import { UsageCard } from './UsageCard';
import { ViewTabs } from './ViewTabs';

const MONTH_FORMAT = { month: 'long', year: 'numeric' } as const;

interface StorageListProps {
  messages: MediaMessage[];
  selection: ItemSelection;
}

export function StorageList({ messages, selection }: StorageListProps) {
  const styles = useStyles(buildStyles);
  const monthFormat = useDateFormat(MONTH_FORMAT);
  const [view, setView] = useState<StorageView>('gallery');
  const items = useMemo(() => buildStorageItems(messages, view), [messages, view]);

  function renderItem({ item }: { item: StorageItem }) {
    switch (item.type) {
      case 'month':
        return (
          <AppText role="heading" variant="overline" color="textMuted" style={styles.month}>
            {monthFormat.format(item.timestamp)}
          </AppText>
        );
      case 'tiles':
        return (
          <View style={styles.row}>
            {item.messages.map((message, columnIndex) => (
              // An index as the key lets a recycled row reuse its tiles.
              <GalleryTile key={columnIndex} message={message} selection={selection} />
            ))}
          </View>
        );
      case 'file':
        return <FileRow message={item.message} selection={selection} />;
    }
  }

  if (messages.length === 0) {
    return (
      <StatusPanel
        icon="images-outline"
        title="No media yet"
        description="Photos, videos and voice notes you send each other will gather here."
      />
    );
  }

  return (
    <HistoryList
      // The viewable indices of one view do not apply to the other.
      key={view}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      getMessages={getItemMessages}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <UsageCard messages={messages} />
          <ViewTabs selectedView={view} onSelect={setView} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.emptyGallery}>
          <IconTile icon="images-outline" tone="primary" />
          <AppText role="heading" variant="headline" align="center" style={styles.emptyTitle}>
            No photos or videos yet
          </AppText>
          <Button label="Show voice notes" variant="text" onPress={() => setView('largest')} />
        </View>
      }
    />
  );
}
