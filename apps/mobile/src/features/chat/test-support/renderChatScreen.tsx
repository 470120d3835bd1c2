import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { atom } from 'nanostores';

import type { RootStackParamList } from '@/navigation/routes';
import type { AppService, ConnectionStatus, Message, TimelineState, UnpairState } from '@/services';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { ChatScreen } from '../screens/ChatScreen';
import { NOON } from './buildMessage';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createAsyncMock() {
  return jest.fn(() => Promise.resolve());
}

export function createMockConversation(messages: Message[] = []) {
  const pendingEdit = atom<unknown>(null);
  return {
    timeline: {
      state: atom<TimelineState>({
        isLoaded: true,
        messages,
        hasOlder: false,
        hasNewer: false,
        firstUnreadId: null,
        unreadCount: 0,
      }),
      open: createAsyncMock(),
      markRead: createAsyncMock(),
      loadNewer: createAsyncMock(),
      showMessage: jest.fn(() => Promise.resolve(true)),
    },
    sender: { sendText: createAsyncMock(), retryMessage: createAsyncMock() },
    drafts: {
      loadDraft: () => Promise.resolve(''),
      saveDraft: createAsyncMock(),
      replyTarget: atom<Message | null>(null),
      setReplyTarget: createAsyncMock(),
      pendingEdit,
      setPendingEdit: (edit: unknown) => Promise.resolve(pendingEdit.set(edit)),
    },
    actions: { editText: createAsyncMock(), setStarred: createAsyncMock() },
    history: { changeCount: atom(0), findMessage: jest.fn<Promise<Message | null>, [string]>() },
    typing: { isPeerTyping: atom(false), reportComposerText: jest.fn() },
    disappearing: { setting: atom('off'), markDisplayed: createAsyncMock() },
    settings: { nickname: atom<string | null>(null) },
    voiceRecorder: { interruptRecording: createAsyncMock(), state: atom({ status: 'idle' }) },
    mediaSender: { preparation: atom(null) },
    unpair: { state: atom<UnpairState>({ status: 'sealed' }) },
  };
}

export function createMockNotifications(permission: 'granted' | 'denied') {
  const isReminderDismissed = atom(false);
  return {
    permission: atom(permission),
    isReminderDismissed,
    enableNotifications: createAsyncMock(),
    dismissReminder: async () => isReminderDismissed.set(true),
  };
}

export async function renderChatScreen(
  conversation: ReturnType<typeof createMockConversation>,
  connectionStatus: ConnectionStatus = 'connected',
  notifications = createMockNotifications('granted'),
) {
  const session = {
    connectionStatus: atom(connectionStatus),
    conversation: atom(conversation),
    notifications,
  };
  const appService = {
    state: atom({ status: 'ready', session }),
    mediaSelection: { state: atom({ items: [], caption: '' }) },
    visibility: atom('active'),
    audioOutputMonitor: { onHeadphonesDisconnected: () => jest.fn() },
    clock: { now: () => NOON, startTimer: () => jest.fn() },
  } as unknown as AppService;

  renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Chat" component={ChatScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { appService },
  );
  await act(() => jest.runOnlyPendingTimersAsync());
}
