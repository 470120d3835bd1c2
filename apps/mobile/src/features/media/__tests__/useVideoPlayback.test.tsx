import { renderHook } from '@testing-library/react-native';
import type { VideoPlayer } from 'expo-video';
import { createNanoEvents } from 'nanoevents';
import { atom } from 'nanostores';

import type { AppService } from '@/services';
import { useAppService } from '@/shared/hooks';

import { useVideoPlayback } from '../hooks/useVideoPlayback';

jest.mock('@/shared/hooks/useAppService');

function renderPlayingVideo() {
  const headphoneEvents = createNanoEvents();
  const audioOutputMonitor = {
    onHeadphonesDisconnected: (listener: () => void) => headphoneEvents.on('disconnect', listener),
  };
  const appService = { visibility: atom('active'), audioOutputMonitor };
  jest.mocked(useAppService).mockReturnValue(appService as unknown as AppService);
  const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  const { unmount } = renderHook(() => useVideoPlayback(player as unknown as VideoPlayer, true));
  return { player, headphoneEvents, unmount };
}

it('pauses when the headphones disconnect', () => {
  const { player, headphoneEvents } = renderPlayingVideo();

  headphoneEvents.emit('disconnect');

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it('does not call the player after unmounting, which releases it', () => {
  const { player, headphoneEvents, unmount } = renderPlayingVideo();
  unmount();

  headphoneEvents.emit('disconnect');

  expect(player.pause).not.toHaveBeenCalled();
});
