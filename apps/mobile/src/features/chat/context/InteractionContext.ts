import { atom } from 'nanostores';
import { createContext, createRef } from 'react';
import type { TextInput } from 'react-native';

type Overlay =
  | { type: 'menu'; messageId: string; bubbleTop: number }
  | { type: 'emojiPicker' | 'deleteSheet'; messageId: string };

/** Shared by the rows, the overlays and the composer. Rows only write, so a change renders none. */
export function createInteractionState() {
  return {
    overlay: atom<Overlay | null>(null),
    inputRef: createRef<TextInput>(),
  };
}

export type InteractionState = ReturnType<typeof createInteractionState>;

export const InteractionContext = createContext<InteractionState | null>(null);
