import { usePreventRemove } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState } from 'react';

import type { MediaMessage } from '@/services';
import { triggerSelectionHaptic } from '@/shared/utils';

export type ItemSelection = ReturnType<typeof useItemSelection>;

/** A selected message that leaves `messages` also leaves the selection. */
export function useItemSelection(messages: MediaMessage[]) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = ({ id }: MediaMessage) => selectedIds?.includes(id) ?? false;
  const endSelection = () => setSelectedIds(null);

  if (isActive && messages.length === 0) endSelection();

  // Going back ends the selection instead of leaving the screen.
  usePreventRemove(isActive, endSelection);

  function toggleItem({ id }: MediaMessage) {
    triggerSelectionHaptic();
    setSelectedIds((currentIds) => xor(currentIds ?? [], [id]));
  }

  return {
    isActive,
    messages: messages.filter(isSelected),
    isSelected,
    startSelection: () => setSelectedIds([]),
    endSelection,
    toggleItem,
  };
}
