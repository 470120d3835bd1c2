import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { styles } from './styles/VoiceButton.styles';

interface VoiceButtonProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** A full-size touch target around a smaller drawing. */
export function VoiceButton({ label, onPress, children }: VoiceButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}
