import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImageCacheCleanup, usePreviewPresentation } from '@/features/media';
import { VoicePlayerProvider } from '@/features/voice';
import type { RootScreenProps } from '@/navigation/routes';
import { useStyles } from '@/shared/hooks';

import { ComposerBar } from '../components/ComposerBar';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { ConversationHeader } from '../components/ConversationHeader';
import { InteractionProvider } from '../components/InteractionProvider';
import { MessageHistory } from '../components/MessageHistory';
import type { MessageListHandle } from '../components/MessageList';
import { NotificationBanner } from '../components/NotificationBanner';
import { PendingUnpairBanner } from '../components/PendingUnpairBanner';
import { ReadOnlyBar } from '../components/ReadOnlyBar';
import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { buildStyles } from './styles/ChatScreen.styles';

/**
 * The history and the composer move with the keyboard as one view. KeyboardChatScrollView is not
 * used: it ignores a keyboard that is already open when the list mounts, as for the first message.
 */
export function ChatScreen({ navigation }: RootScreenProps<'Chat'>) {
  const styles = useStyles(buildStyles);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const listRef = useRef<MessageListHandle>(null);
  const isReadOnly = useIsReadOnly();
  const openUnpair = () => navigation.navigate('Unpair');
  const scrollToLatest = () => listRef.current?.scrollToLatest();
  usePreviewPresentation(scrollToLatest);
  // Chat is the root of the session's stack, so it unmounts only on a lock or an erase.
  useImageCacheCleanup();

  return (
    <VoicePlayerProvider>
      <InteractionProvider>
        <View style={styles.screen}>
          {isFocused && <StatusBar style="light" />}
          <ConversationHeader
            onOpenSearch={() => navigation.navigate('Search')}
            onOpenSettings={() => navigation.navigate('Settings')}
          />
          {!isReadOnly && (
            <>
              <ConnectionBanner />
              <PendingUnpairBanner onPress={openUnpair} />
              <NotificationBanner />
            </>
          )}
          <View style={styles.viewport}>
            <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.conversation}>
              <View style={styles.history}>
                <MessageHistory listRef={listRef} />
              </View>
              {isReadOnly ? (
                <ReadOnlyBar onOpenUnpair={openUnpair} />
              ) : (
                <ComposerBar onSent={scrollToLatest} />
              )}
            </KeyboardStickyView>
          </View>
        </View>
      </InteractionProvider>
    </VoicePlayerProvider>
  );
}
