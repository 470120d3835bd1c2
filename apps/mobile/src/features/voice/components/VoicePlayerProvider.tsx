import { useStore } from '@nanostores/react';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';

import { useAppService, useConversation, useToast, useWakeLock } from '@/shared/hooks';

import { VoicePlayerContext } from '../context/VoicePlayerContext';
import { useStopOnDeletion } from '../hooks/useStopOnDeletion';
import { VoicePlayer } from '../player/VoicePlayer';

const PLAYBACK_ERROR_MESSAGE =
  "This voice note couldn't be played. Check that this phone has free space.";

/** Owns the screen's player, so playback continues when the list recycles a row. */
export function VoicePlayerProvider({ children }: { children: ReactNode }) {
  const { visibility, audioOutputMonitor } = useAppService();
  const { mediaReader } = useConversation();
  const { showErrorToast } = useToast();
  const voicePlayer = useMemo(
    () => new VoicePlayer(mediaReader, () => showErrorToast(PLAYBACK_ERROR_MESSAGE)),
    [mediaReader, showErrorToast],
  );
  useStopOnDeletion(voicePlayer);
  useWakeLock(useStore(voicePlayer.playingFileId) !== undefined);

  useEffect(
    () => audioOutputMonitor.onHeadphonesDisconnected(() => voicePlayer.pausePlayback()),
    [audioOutputMonitor, voicePlayer],
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = visibility.listen((nextVisibility) => {
        if (nextVisibility === 'background') voicePlayer.pausePlayback();
      });
      return () => {
        unsubscribe();
        voicePlayer.pausePlayback();
      };
    }, [visibility, voicePlayer]),
  );

  return <VoicePlayerContext value={voicePlayer}>{children}</VoicePlayerContext>;
}
