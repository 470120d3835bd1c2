import { useStore } from '@nanostores/react';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton, Notice } from '@/shared/components';
import { useConversation, useStyles } from '@/shared/hooks';

import type { RecordingControls } from '../hooks/useRecordingControls';
import { CancelTrack } from './CancelTrack';
import { DraftPlayer } from './DraftPlayer';
import { LevelMeter } from './LevelMeter';
import { RecordingTimer } from './RecordingTimer';
import { buildStyles } from './styles/RecordingPanel.styles';

/** Replaces the composer's text field while a recording exists. */
export function RecordingPanel({ controls }: { controls: RecordingControls }) {
  const styles = useStyles(buildStyles);
  const state = useStore(useConversation().voiceRecorder.state);
  const { isHeld } = controls;

  // Closing the keyboard during a hold would move the record button from under the finger.
  useEffect(() => {
    if (!isHeld) Keyboard.dismiss();
  }, [isHeld]);

  if (isHeld && state.status === 'recording') {
    return (
      <View style={styles.row}>
        <RecordingTimer durationMs={state.durationMs} />
        <CancelTrack levels={state.levels} gesture={controls.gesture} />
      </View>
    );
  }

  return (
    <View style={[styles.row, styles.bottomAligned]}>
      <IconButton
        icon="trash-outline"
        label="Discard recording"
        color="danger"
        onPress={controls.discardRecording}
      />
      {state.status === 'recording' && (
        <View style={[styles.row, styles.field]}>
          <IconButton
            icon="stop"
            label="Stop recording"
            color="primary"
            onPress={controls.stopRecording}
          />
          <LevelMeter levels={state.levels} />
          <RecordingTimer durationMs={state.durationMs} />
        </View>
      )}
      {state.status === 'review' && (
        <View style={[styles.row, styles.field]}>
          <DraftPlayer draft={state.draft} />
        </View>
      )}
      {state.status === 'unsaved' && (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            title="Recording not saved"
            message="Free some space, then send it."
          />
        </View>
      )}
    </View>
  );
}
