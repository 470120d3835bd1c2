import { renderHook } from '@testing-library/react-native';
import { atom } from 'nanostores';

import { buildMessage } from '../../test-support/buildMessage';
import { useNewMessageDetector } from '../useNewMessageDetector';

const INITIAL_STATE = { isLoaded: true, hasNewer: false, messages: [buildMessage(1)] };
const mockTimeline = { state: atom(INITIAL_STATE) };
const mockClock = { now: () => Date.now() };

jest.mock('@/shared/hooks', () => ({
  useAppService: () => ({ clock: mockClock }),
  useConversation: () => ({ timeline: mockTimeline }),
}));
jest.useFakeTimers();

/** Moves the timeline from `previousState` to messages 1 and 2, and returns the predicate. */
function appendSecondMessage(previousState = INITIAL_STATE) {
  mockTimeline.state.set(previousState);
  const { result } = renderHook(useNewMessageDetector);
  mockTimeline.state.set({ ...INITIAL_STATE, messages: [buildMessage(1), buildMessage(2)] });
  return result.current;
}

it('reports only the appended message as new', () => {
  const isNewMessage = appendSecondMessage();

  expect([1, 2].filter(isNewMessage)).toEqual([2]);
});

it('does not report a message that is rendered a second after it was appended', () => {
  const isNewMessage = appendSecondMessage();

  jest.advanceTimersByTime(1000);

  expect(isNewMessage(2)).toBe(false);
});

it('does not report the messages of the first page', () => {
  const isNewMessage = appendSecondMessage({ ...INITIAL_STATE, isLoaded: false, messages: [] });

  expect(isNewMessage(2)).toBe(false);
});

it('does not report the messages of a newer page', () => {
  const isNewMessage = appendSecondMessage({ ...INITIAL_STATE, hasNewer: true });

  expect(isNewMessage(2)).toBe(false);
});
