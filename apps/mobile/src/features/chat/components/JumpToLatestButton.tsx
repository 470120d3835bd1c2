import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_IN } from '@/shared/animations';
import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/JumpToLatestButton.styles';

const MAX_BADGE_COUNT = 99;

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps) {
  const styles = useStyles(buildStyles);
  const hasUnread = unreadCount > 0;

  return (
    <Animated.View entering={FADE_IN} style={styles.container}>
      <Pressable
        role="button"
        aria-label={hasUnread ? `Jump to latest, ${unreadCount} unread` : 'Jump to latest'}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name="chevron-down" color="text" />
        {hasUnread && (
          <View style={styles.badge}>
            <AppText
              variant="caption"
              color="background"
              maxFontSizeMultiplier={1.2}
              style={styles.count}
            >
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          </View>
        )}
      </Pressable>
    </Animated.View>
  );
}
