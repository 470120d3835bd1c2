import { useStore } from '@nanostores/react';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, PeerAvatar } from '@/shared/components';
import { useConversation, usePeerName, useStyles } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { ConversationSubtitle } from './ConversationSubtitle';
import { buildStyles } from './styles/ConversationHeader.styles';

interface ConversationHeaderProps {
  onOpenSearch: () => void;
  onOpenSettings: () => void;
}

export function ConversationHeader({ onOpenSearch, onOpenSettings }: ConversationHeaderProps) {
  const styles = useStyles(buildStyles);
  const { colorScheme, colors, gradients } = useTheme();
  const { peerName } = usePeerName();
  const nickname = useStore(useConversation().settings.nickname);
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colorScheme === 'dark' ? [colors.surface, colors.surface] : gradients.primary}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: insets.top }}
    >
      <View style={styles.bar}>
        <PeerAvatar nickname={nickname} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="headline"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {peerName}
          </AppText>
          <ConversationSubtitle />
        </View>
        <IconButton icon="search-outline" label="Search" color="onPrimary" onPress={onOpenSearch} />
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
