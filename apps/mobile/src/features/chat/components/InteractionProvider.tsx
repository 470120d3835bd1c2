import { useStore } from '@nanostores/react';
import { BlurTargetView } from 'expo-blur';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createInteractionState, InteractionContext } from '../context/InteractionContext';
import { MessageOverlays } from './MessageOverlays';

/** Fills the screen with `children`, and draws the message overlays above them. */
export function InteractionProvider({ children }: { children: ReactNode }) {
  const [interactionState] = useState(createInteractionState);
  const isMenuOpen = useStore(interactionState.overlay)?.type === 'menu';
  const blurTargetRef = useRef<View>(null);

  return (
    <InteractionContext value={interactionState}>
      <View collapsable={false} aria-hidden={isMenuOpen} style={StyleSheet.absoluteFill}>
        <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill}>
          {children}
        </BlurTargetView>
      </View>
      <MessageOverlays blurTargetRef={blurTargetRef} />
    </InteractionContext>
  );
}
