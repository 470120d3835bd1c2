import { FlashList, type FlashListProps, type ViewToken } from '@shopify/flash-list';
import { isNotNil } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Message } from '@/services';
import { useDisplayTracking } from '@/shared/hooks';
import { spacing } from '@/theme';

import { styles } from './styles/HistoryList.styles';

/** By default, FlashList would leave a new first item above the viewport. */
const CONTENT_POSITION = { disabled: true };

interface HistoryListProps<Item> extends FlashListProps<Item> {
  data: Item[];
  /** Returns the messages that `item` displays. */
  getMessages: (item: Item) => Message[];
}

/** A list that starts the disappearing timers of the messages in its viewport. */
export function HistoryList<Item>({ data, getMessages, ...listProps }: HistoryListProps<Item>) {
  const insets = useSafeAreaInsets();
  // FlashList reports a change of indices, but not a new item at the same index.
  const [viewableIndices, setViewableIndices] = useState<number[]>([]);
  const viewableMessages = useMemo(
    () =>
      viewableIndices
        .map((index) => data[index])
        .filter(isNotNil)
        .flatMap(getMessages),
    [data, getMessages, viewableIndices],
  );
  useDisplayTracking(viewableMessages);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) =>
      setViewableIndices(viewableItems.map(({ index }) => index).filter(isNotNil)),
    [],
  );

  // On a phone, FlashList shifts its viewable range by its position in its parent, so that must be 0.
  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={data}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        onViewableItemsChanged={handleViewableItemsChanged}
      />
    </View>
  );
}
