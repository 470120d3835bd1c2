import { Platform } from 'react-native';

import { audioOutputMonitor } from '../audioOutputMonitor';

const mockSubscription = { remove: jest.fn() };
const mockAddListener = jest.fn(() => mockSubscription);

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({ requireNativeModule: () => ({ addListener: mockAddListener }) }));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it('subscribes the listener to the native event', () => {
  const listener = jest.fn();

  audioOutputMonitor.onHeadphonesDisconnected(listener);

  expect(mockAddListener).toHaveBeenCalledWith('onAudioBecomingNoisy', listener);
});

it('removes the native subscription on unsubscribe', () => {
  const unsubscribe = audioOutputMonitor.onHeadphonesDisconnected(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});

it('does not use the Android module on iOS', () => {
  Platform.OS = 'ios';

  audioOutputMonitor.onHeadphonesDisconnected(jest.fn());

  expect(mockAddListener).not.toHaveBeenCalled();
});
