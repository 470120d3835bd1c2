import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Message } from '@/services';

import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { buildMessage } from '../test-support/buildMessage';
import {
  createMockConversation,
  createMockNotifications,
  renderChatScreen,
} from '../test-support/renderChatScreen';

// Each MessageRow render calls this hook once with its message's sequence.
jest.mock('../hooks/useEntranceStyle');
jest.useFakeTimers();

const rowRenderSpy = jest.mocked(useEntranceStyle);

function getRenderedSequences() {
  return rowRenderSpy.mock.calls.map(([sequence]) => sequence);
}

async function renderMessages(initialMessages: Message[]) {
  const conversation = createMockConversation(initialMessages);
  const { state } = conversation.timeline;
  await renderChatScreen(conversation);
  rowRenderSpy.mockClear();
  return {
    setMessages: (messages: Message[]) => act(async () => state.set({ ...state.get(), messages })),
  };
}

function enterText(text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('message rows', () => {
  it('renders no row on a keystroke', async () => {
    await renderMessages([buildMessage(1), buildMessage(2)]);

    await enterText('h');

    expect(screen.getAllByTestId('message-row')).toHaveLength(2);
    expect(getRenderedSequences()).toEqual([]);
  });

  it('renders only the row whose status changed', async () => {
    const sentMessage = buildMessage(1, { isOutgoing: true, status: 'sent' });
    const otherMessage = buildMessage(2);
    const { setMessages } = await renderMessages([sentMessage, otherMessage]);

    await setMessages([{ ...sentMessage, status: 'delivered' }, otherMessage]);

    expect(getRenderedSequences()).toEqual([1]);
  });

  it('explains a message of an unsupported kind', async () => {
    await renderMessages([buildMessage(1, { kind: 'unsupported', body: null })]);

    expect(screen.getByText('Update Sotto to see this message.')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('offers no Send button for whitespace', async () => {
    await renderChatScreen(createMockConversation());

    await enterText(' \n ');

    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('removes Send during the write, so that it cannot be pressed twice', async () => {
    const conversation = createMockConversation();
    conversation.sender.sendText.mockReturnValue(new Promise(jest.fn()));
    await renderChatScreen(conversation);
    await enterText('hi');

    await pressButton('Send');

    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});

it('shows a banner while the relay is unreachable', async () => {
  await renderChatScreen(createMockConversation(), 'unreachable');

  expect(screen.getByText("Can't reach Sotto — messages will wait")).toBeOnTheScreen();
});

it('shows the history when a failed load is retried', async () => {
  const conversation = createMockConversation([buildMessage(1, { body: 'hi' })]);
  conversation.timeline.open.mockRejectedValueOnce(new Error('disk I/O error'));
  await renderChatScreen(conversation);

  await pressButton('Try again');

  expect(screen.getByText('hi')).toBeOnTheScreen();
});

it('shows a notice as a line outside any bubble', async () => {
  await renderMessages([buildMessage(1, { kind: 'notice', body: 'unpairDeclined' })]);

  expect(screen.getByText('Your person declined to end the pairing')).toBeOnTheScreen();
  expect(screen.queryByTestId('message-row')).toBeNull();
});

it.each(['endedByPeer', 'peerDeleted'] as const)('offers no way to send in %s', async (status) => {
  const failedMessage = buildMessage(1, { isOutgoing: true, status: 'failed' });
  const conversation = createMockConversation([failedMessage]);
  conversation.unpair.state.set({ status });

  await renderChatScreen(conversation);

  expect(screen.getByLabelText('Failed')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

describe('notification banner', () => {
  it('asks the service to enable notifications', async () => {
    const notifications = createMockNotifications('denied');
    await renderChatScreen(createMockConversation(), 'connected', notifications);

    await pressButton('Turn on notifications');

    expect(notifications.enableNotifications).toHaveBeenCalledTimes(1);
  });

  it('disappears when dismissed', async () => {
    const notifications = createMockNotifications('denied');
    await renderChatScreen(createMockConversation(), 'connected', notifications);

    await pressButton('Dismiss');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
