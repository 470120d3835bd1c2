import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '../hooks/useStyles';
import { buildStyles } from './styles/Card.styles';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  { onPress: () => void; label: string } | { onPress?: never; label?: never }
);

export function Card({ children, style, onPress, label }: CardProps) {
  const styles = useStyles(buildStyles);

  if (!onPress) return <View style={[styles.container, style]}>{children}</View>;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.container, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}
