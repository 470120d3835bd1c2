import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton } from '@/shared/components';
import { usePeerName, useStyles } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { buildStyles } from './styles/ConversationHeader.styles';

interface ConversationHeaderProps {
  onOpenSettings: () => void;
}

export function ConversationHeader({ onOpenSettings }: ConversationHeaderProps) {
  const styles = useStyles(buildStyles);
  const { colorScheme, colors, gradients } = useTheme();
  const { peerName } = usePeerName();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colorScheme === 'dark' ? [colors.surface, colors.surface] : gradients.primary}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: insets.top }}
    >
      <View style={styles.bar}>
        <View style={styles.avatar}>
          <Icon name="heart" size={20} color="primary" />
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="headline" color="onPrimary" numberOfLines={1}>
            {peerName}
          </AppText>
          <View style={styles.subtitleRow}>
            <Icon name="lock-closed" size={12} color="onPrimary" />
            <AppText
              variant="secondary"
              color="onPrimary"
              numberOfLines={1}
              style={styles.subtitle}
            >
              Just the two of you
            </AppText>
          </View>
        </View>
        <IconButton
          icon="settings-outline"
          label="Settings"
          color="onPrimary"
          onPress={onOpenSettings}
        />
      </View>
    </LinearGradient>
  );
}
