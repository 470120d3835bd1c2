import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

const STATUS_INTERVAL_MS = 100;

/** Resolves once the player can seek. Aborting `signal` stops and releases the player. */
export function loadAudioPlayer(uri: string, signal: AbortSignal): Promise<AudioPlayer> {
  return new Promise((resolve, reject) => {
    const audioPlayer = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    audioPlayer.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
      if (error) reject(new Error(`audio player failed to load: ${error}`));
      else if (isLoaded) resolve(audioPlayer);
    });
    signal.addEventListener('abort', () => {
      audioPlayer.removeAllListeners('playbackStatusUpdate');
      audioPlayer.remove();
      audioPlayer.release();
      reject(new Error('signal aborted before the audio player loaded'));
    });
  });
}
