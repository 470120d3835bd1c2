import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { MAX_TEXT_LENGTH } from '@/services';

import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { buildMessage } from '../test-support/buildMessage';
import { createMockConversation, renderChatScreen } from '../test-support/renderChatScreen';

// Each MessageRow render calls this hook once.
jest.mock('../hooks/useEntranceStyle');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.useFakeTimers();

const message = buildMessage(1, { isOutgoing: true, body: 'Dinner at 7' });

async function renderOwnMessage() {
  const conversation = createMockConversation([message]);
  await renderChatScreen(conversation);
  return conversation;
}

function runAccessibilityAction(actionName: string) {
  const bubble = screen.getByTestId('message-bubble');
  return act(async () => fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } }));
}

async function enterEditedText(text: string) {
  await runAccessibilityAction('edit');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
}

it('renders no row when the menu opens', async () => {
  await renderOwnMessage();
  jest.mocked(useEntranceStyle).mockClear();

  await runAccessibilityAction('react');

  expect(screen.getByRole('button', { name: 'More reactions' })).toBeOnTheScreen();
  expect(useEntranceStyle).not.toHaveBeenCalled();
});

it('runs an action for a screen reader without the menu', async () => {
  const { actions } = await renderOwnMessage();

  await runAccessibilityAction('star');

  expect(actions.setStarred).toHaveBeenCalledWith(message.id, true);
});

it('reports a failed write', async () => {
  const { actions } = await renderOwnMessage();
  actions.setStarred.mockRejectedValue(new Error('disk full'));

  await runAccessibilityAction('star');

  expect(screen.getByText(/The star couldn't be changed/)).toBeOnTheScreen();
});

it('reports a failed copy', async () => {
  await renderOwnMessage();
  jest.mocked(setStringAsync).mockRejectedValue(new Error('clipboard unavailable'));

  await runAccessibilityAction('copy');

  expect(screen.getByText("That message couldn't be copied.")).toBeOnTheScreen();
});

describe('editing', () => {
  it.each([
    ['blank', ' '],
    ['over the length limit', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
  ])('cannot save text that is %s', async (_description, text) => {
    await renderOwnMessage();

    await enterEditedText(text);

    expect(screen.getByRole('button', { name: 'Save edit' })).toBeDisabled();
  });

  it('keeps the text when saving fails', async () => {
    const { actions } = await renderOwnMessage();
    actions.editText.mockRejectedValue(new Error('disk full'));
    await enterEditedText('Dinner at 8');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save edit' })));

    expect(screen.getByText(/Your edit couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Dinner at 8');
  });

  it('keeps unsaved text when a reply is requested', async () => {
    await renderOwnMessage();
    await enterEditedText('Dinner at 8');

    await runAccessibilityAction('reply');

    expect(screen.getByText('Save or cancel your edit first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Dinner at 8');
  });
});
