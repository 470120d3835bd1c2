import { useStore } from '@nanostores/react';
import { findKey } from 'es-toolkit';
import { computed } from 'nanostores';
import { useMemo } from 'react';

import { useConversation, useDeletionListener } from '@/shared/hooks';

import type { VoicePlayer } from '../player/VoicePlayer';

/** Stops a voice note that is deleted or expires during playback, which removes its plaintext. */
export function useStopOnDeletion(voicePlayer: VoicePlayer): void {
  const { voiceRecorder } = useConversation();
  const playingMessageId = useMemo(
    () =>
      computed([voicePlayer.playbackById, voiceRecorder.state], (playbackById, recorderState) => {
        const fileId = findKey(playbackById, (playback) => playback?.isPlaying === true);
        const isDraft = recorderState.status === 'review' && recorderState.draft.id === fileId;
        return isDraft ? undefined : fileId;
      }),
    [voicePlayer, voiceRecorder],
  );

  useDeletionListener(useStore(playingMessageId), () => voicePlayer.pausePlayback());
}
