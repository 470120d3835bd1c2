import { useStore } from '@nanostores/react';
import { computed } from 'nanostores';
import { useMemo, useState } from 'react';

import type { StoredFile } from '@/services';
import { useConversation, useToast } from '@/shared/hooks';
import { formatMilliseconds } from '@/shared/utils';

import { INITIAL_PLAYBACK } from '../player/VoicePlayer';
import { useVoicePlayer } from './useVoicePlayer';

export type PlaybackControls = ReturnType<typeof usePlaybackControls>;

/** Subscribes to the playback of `file` only, so another file's progress causes no render. */
export function usePlaybackControls(file: StoredFile) {
  const voicePlayer = useVoicePlayer();
  const { voiceRecorder } = useConversation();
  const { showErrorToast } = useToast();
  const playbackStore = useMemo(
    () => computed(voicePlayer.playbackById, (byId) => byId[file.id] ?? INITIAL_PLAYBACK),
    [voicePlayer, file.id],
  );
  const playback = useStore(playbackStore);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);

  function togglePlayback() {
    if (playback.isPlaying) {
      voicePlayer.pausePlayback();
    } else if (voiceRecorder.state.get().status === 'recording') {
      showErrorToast('Finish your recording to play this voice note.');
    } else {
      void voicePlayer.playFile(file);
    }
  }

  const durationMs = file.attachment.durationMs ?? 0;
  const positionMs = dragPositionMs ?? playback.positionMs;
  const displayedTimeMs = playback.isPlaying || positionMs > 0 ? positionMs : durationMs;

  return {
    isPlaying: playback.isPlaying,
    samples: file.attachment.waveform ?? [],
    positionMs,
    durationMs,
    timeLabel: formatMilliseconds(displayedTimeMs),
    togglePlayback,
    setDragPositionMs,
    seekTo: (nextPositionMs: number) => voicePlayer.seekFile(file.id, nextPositionMs),
  };
}
