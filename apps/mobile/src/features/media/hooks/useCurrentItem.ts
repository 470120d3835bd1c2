import { useState } from 'react';

import type { SelectedItem } from '@/services';

function selectDefaultItem(items: SelectedItem[]): SelectedItem | undefined {
  return items.find((item) => item.error) ?? items[0];
}

/** The item that the preview displays. Added items take over, and one with an error goes first. */
export function useCurrentItem(items: SelectedItem[]) {
  const [currentUri, setCurrentUri] = useState<string>();
  const [itemCount, setItemCount] = useState(items.length);

  if (items.length !== itemCount) {
    setItemCount(items.length);
    setCurrentUri(selectDefaultItem(items.slice(itemCount))?.uri);
  }

  const currentItem = items.find((item) => item.uri === currentUri) ?? selectDefaultItem(items);
  return { currentItem, setCurrentUri };
}
