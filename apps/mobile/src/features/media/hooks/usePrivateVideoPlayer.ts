import { useVideoPlayer, type VideoPlayer } from 'expo-video';

const TIME_UPDATE_INTERVAL_SECONDS = 0.2;

/** A player that never casts. A change of `uri` releases it and creates another. */
export function usePrivateVideoPlayer(uri: string | null): VideoPlayer {
  return useVideoPlayer(uri, (player) => {
    player.allowsExternalPlayback = false;
    player.staysActiveInBackground = false;
    player.showNowPlayingNotification = false;
    if (uri) player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
}
