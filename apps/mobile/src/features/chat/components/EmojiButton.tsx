import { Pressable, Text, type PressableProps } from 'react-native';

import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/EmojiButton.styles';

interface EmojiButtonProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  emoji: string;
  label: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export function EmojiButton({ emoji, label, isHighlighted, ...pressableProps }: EmojiButtonProps) {
  const styles = useStyles(buildStyles);

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        isHighlighted && styles.highlighted,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Pressable>
  );
}
