import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useAppService } from '@/shared/hooks';

const END_TOLERANCE_SECONDS = 0.1;

/** `player` must not change while the caller is mounted: `useEvent` keeps its last value. */
export function useVideoPlayback(player: VideoPlayer, playsOnMount: boolean) {
  const { visibility, audioOutputMonitor } = useAppService();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const statusEvent = useEvent(player, 'statusChange');
  const [positionSeconds, setPositionSeconds] = useState(0);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPositionSeconds(currentTime));

  useEffect(() => {
    if (playsOnMount && visibility.get() === 'active') player.play();
    return visibility.listen((nextVisibility) => {
      if (nextVisibility !== 'active') player.pause();
    });
  }, [player, playsOnMount, visibility]);

  useEffect(
    () => audioOutputMonitor.onHeadphonesDisconnected(() => player.pause()),
    [audioOutputMonitor, player],
  );

  function togglePlayback() {
    const hasEnded = player.duration - player.currentTime < END_TOLERANCE_SECONDS;
    if (isPlaying) player.pause();
    else if (hasEnded) player.replay();
    else player.play();
  }

  function seekTo(seconds: number) {
    player.seekBy(seconds - player.currentTime);
    setPositionSeconds(seconds);
  }

  return {
    isPlaying,
    hasFailed: statusEvent?.status === 'error',
    positionSeconds,
    togglePlayback,
    seekTo,
  };
}
