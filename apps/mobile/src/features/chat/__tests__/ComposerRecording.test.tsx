import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { atom } from 'nanostores';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createMockConversation, renderChatScreen } from '../test-support/renderChatScreen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => jest.clearAllMocks());

async function renderComposer() {
  const state = atom<object>({ status: 'idle' });
  const voiceRecorder = {
    state,
    startRecording: async () => {
      state.set({ status: 'recording', durationMs: 0, levels: [] });
      return 'started';
    },
    interruptRecording: jest.fn(),
    stopRecording: jest.fn(() => Promise.resolve()),
    sendRecording: jest.fn(() => Promise.resolve('sent')),
  };
  await renderChatScreen(Object.assign(createMockConversation(), { voiceRecorder }));
  return voiceRecorder;
}

function fireHoldGesture(finalState: State) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId('record-gesture'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: finalState },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

it.each(['accessibilityTap', 'accessibilityAction'])(
  'starts a locked recording on %s',
  async (eventName) => {
    await renderComposer();

    await act(async () => {
      fireEvent(screen.getByRole('button', { name: 'Record voice note' }), eventName);
    });

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  },
);

it('keeps the recording for review when the system cancels the hold', async () => {
  const voiceRecorder = await renderComposer();

  await fireHoldGesture(State.CANCELLED);

  expect(voiceRecorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(voiceRecorder.sendRecording).not.toHaveBeenCalled();
});

it('keeps the screen on during a recording', async () => {
  const { state } = await renderComposer();

  act(() => state.set({ status: 'recording', durationMs: 0, levels: [] }));

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it('restores the screen timeout when the recording ends', async () => {
  const { state } = await renderComposer();
  act(() => state.set({ status: 'recording', durationMs: 0, levels: [] }));

  act(() => state.set({ status: 'idle' }));

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('explains a microphone that cannot start', async () => {
  const voiceRecorder = await renderComposer();
  voiceRecorder.startRecording = () => Promise.reject(new Error('audio session is in use'));

  await fireHoldGesture(State.END);

  expect(screen.getByText(/Recording couldn't start/)).toBeOnTheScreen();
});
