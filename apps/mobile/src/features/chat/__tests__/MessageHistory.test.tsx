import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Message } from '@/services';

import { buildMessage } from '../test-support/buildMessage';
import { createMockConversation, renderChatScreen } from '../test-support/renderChatScreen';

jest.useFakeTimers();

const ORIGINAL = buildMessage(1);
const REPLY = buildMessage(2, { replyToId: ORIGINAL.id, quoted: ORIGINAL });

/** Long enough for FlashList to finish a scroll and to report its viewable rows. */
function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderMessages(messages: Message[]) {
  const conversation = createMockConversation(messages);
  await renderChatScreen(conversation);
  await advanceTimers();
  return conversation;
}

function pressQuote() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: /^Reply to/ })));
}

describe('a jump', () => {
  it('can be repeated for the same message', async () => {
    const { timeline } = await renderMessages([ORIGINAL, REPLY]);
    await pressQuote();

    await pressQuote();

    expect(timeline.showMessage.mock.calls).toEqual([[ORIGINAL.id], [ORIGINAL.id]]);
  });

  it('reports a message that no longer exists', async () => {
    const { timeline } = await renderMessages([REPLY]);
    timeline.showMessage.mockResolvedValue(false);

    await pressQuote();

    expect(screen.getByText('That message is no longer on this phone.')).toBeOnTheScreen();
  });

  it('reports a storage error', async () => {
    const { timeline } = await renderMessages([REPLY]);
    timeline.showMessage.mockRejectedValue(new Error('disk I/O error'));

    await pressQuote();

    expect(screen.getByText("That message couldn't be loaded. Try again.")).toBeOnTheScreen();
  });
});

describe('the typing bubble', () => {
  it('is absent while newer messages are not loaded', async () => {
    const { timeline, typing } = await renderMessages([ORIGINAL]);
    act(() => typing.isPeerTyping.set(true));
    expect(screen.getByLabelText('Your person is typing')).toBeOnTheScreen();

    act(() => timeline.state.set({ ...timeline.state.get(), hasNewer: true }));

    expect(screen.queryByLabelText('Your person is typing')).toBeNull();
  });

  it('does not keep the message that replaces it from being marked as displayed', async () => {
    const { timeline, typing, disappearing } = await renderMessages([ORIGINAL]);
    act(() => typing.isPeerTyping.set(true));
    await advanceTimers();

    act(() => {
      typing.isPeerTyping.set(false);
      timeline.state.set({ ...timeline.state.get(), messages: [ORIGINAL, REPLY] });
    });
    await advanceTimers();

    expect(disappearing.markDisplayed).toHaveBeenLastCalledWith([ORIGINAL, REPLY]);
  });
});

it('reports a link that cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no activity found'));
  await renderMessages([buildMessage(1, { body: 'https://example.com' })]);

  await act(async () => fireEvent.press(screen.getByRole('link')));

  expect(screen.getByText("This phone couldn't open that link.")).toBeOnTheScreen();
});

it.each<[RegExp, Partial<Message>]>([
  [/, edited$/, { textRevision: 1 }],
  [/^Starred$/, { isStarred: true }],
  [/^Disappearing message$/, { lifetimeMs: 3_600_000 }],
])('gives the label %s only to the footer of a message with %j', async (label, overrides) => {
  await renderMessages([ORIGINAL, buildMessage(2, overrides)]);

  expect(screen.getAllByLabelText(label)).toHaveLength(1);
});
