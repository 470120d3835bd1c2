import { useStore } from '@nanostores/react';
import { computed } from 'nanostores';
import { useMemo } from 'react';

import { useConversation, useDeletionListener } from '@/shared/hooks';

import type { VoicePlayer } from '../player/VoicePlayer';

/** Stops a voice note that is deleted or expires during playback, which removes its plaintext. */
export function useStopOnDeletion(voicePlayer: VoicePlayer): void {
  const { voiceRecorder } = useConversation();
  const playingMessageId = useMemo(
    () =>
      computed([voicePlayer.playingFileId, voiceRecorder.state], (fileId, recorderState) => {
        const isDraft = recorderState.status === 'review' && recorderState.draft.id === fileId;
        return isDraft ? undefined : fileId;
      }),
    [voicePlayer, voiceRecorder],
  );

  useDeletionListener(useStore(playingMessageId), () => voicePlayer.pausePlayback());
}
