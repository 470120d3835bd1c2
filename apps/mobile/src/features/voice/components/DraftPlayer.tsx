import { useEffect } from 'react';

import type { StoredFile } from '@/services';
import { AppText, IconButton } from '@/shared/components';
import { useAnnouncement, useStyles } from '@/shared/hooks';

import { usePlaybackControls } from '../hooks/usePlaybackControls';
import { useVoicePlayer } from '../hooks/useVoicePlayer';
import { SeekBar } from './SeekBar';
import { buildStyles, MAX_FONT_SCALE } from './styles/RecordingPanel.styles';

export function DraftPlayer({ draft }: { draft: StoredFile }) {
  const styles = useStyles(buildStyles);
  const voicePlayer = useVoicePlayer();
  const playback = usePlaybackControls(draft);
  useAnnouncement('Voice note ready to send');

  useEffect(() => () => voicePlayer.resetPlayback(draft.id), [voicePlayer, draft.id]);

  return (
    <>
      <IconButton
        icon={playback.isPlaying ? 'pause' : 'play'}
        label={playback.isPlaying ? 'Pause playback' : 'Play recording'}
        color="primary"
        onPress={playback.togglePlayback}
      />
      <SeekBar playback={playback} />
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.time, styles.draftTime]}>
        {playback.timeLabel}
      </AppText>
    </>
  );
}
