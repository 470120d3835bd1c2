import { useStore } from '@nanostores/react';
import { useFocusEffect } from '@react-navigation/native';
import { computed } from 'nanostores';
import { useCallback, useMemo, useRef, useState } from 'react';

import { useConversation, useToast, useWakeLock } from '@/shared/hooks';
import { triggerSelectionHaptic } from '@/shared/utils';

import { useRecordGesture, type HoldResult } from './useRecordGesture';
import { useRecordingHint } from './useRecordingHint';
import { useVoicePlayer } from './useVoicePlayer';

const HINTS = {
  hold: 'Hold to record, release to send',
  tooShort: 'That was too short to send',
  permissionGranted: 'Microphone ready. Hold to record.',
};

const ERROR_MESSAGES = {
  start: "Recording couldn't start. A call or another app may be using the microphone.",
  stop: "This recording couldn't be saved. Check that this phone has free space.",
  send: "This voice note couldn't be sent. Check that this phone has free space.",
  discard: "This recording couldn't be discarded. Try again.",
};

type RecordingMode = 'held' | 'locked';

export type RecordingControls = ReturnType<typeof useRecordingControls>;

/** Subscribes to the recorder's status only, so metering does not render the caller. */
export function useRecordingControls(onSent: () => void) {
  const { voiceRecorder } = useConversation();
  const voicePlayer = useVoicePlayer();
  const { showErrorToast } = useToast();
  const { hint, setHint } = useRecordingHint();
  const status = useStore(
    useMemo(() => computed(voiceRecorder.state, (state) => state.status), [voiceRecorder]),
  );
  const [mode, setMode] = useState<RecordingMode>('locked');
  const [isSending, setIsSending] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const startPromiseRef = useRef<Promise<void>>(null);

  useWakeLock(status === 'recording');

  // The microphone must not stay on while the composer is covered or unmounted.
  useFocusEffect(useCallback(() => () => void voiceRecorder.interruptRecording(), [voiceRecorder]));

  function startRecording(nextMode: RecordingMode) {
    voicePlayer.pausePlayback();
    triggerSelectionHaptic();
    setHint(undefined);
    setMode(nextMode);
    startPromiseRef.current = voiceRecorder.startRecording().then(
      (result) => {
        if (result === 'permissionGranted') setHint(HINTS.permissionGranted);
        setIsPermissionDenied(result === 'permissionDenied');
      },
      () => showErrorToast(ERROR_MESSAGES.start),
    );
  }

  function lockRecording() {
    triggerSelectionHaptic();
    setMode('locked');
  }

  function stopRecording() {
    voiceRecorder.stopRecording().catch(() => showErrorToast(ERROR_MESSAGES.stop));
  }

  function discardRecording() {
    voiceRecorder
      .discardRecording()
      .then(triggerSelectionHaptic, () => showErrorToast(ERROR_MESSAGES.discard));
  }

  function sendRecording() {
    setIsSending(true);
    voiceRecorder
      .sendRecording()
      .then((result) => {
        triggerSelectionHaptic();
        if (result === 'sent') onSent();
        else setHint(mode === 'held' ? HINTS.hold : HINTS.tooShort);
      })
      .catch(() => showErrorToast(ERROR_MESSAGES.send))
      .finally(() => setIsSending(false));
  }

  async function endHold(result: HoldResult) {
    await startPromiseRef.current;
    // After a permission prompt, a call or the duration limit, the hold controls no recording.
    if (voiceRecorder.state.get().status !== 'recording') return;
    const actionByResult = {
      released: sendRecording,
      cancelled: discardRecording,
      locked: lockRecording,
      interrupted: stopRecording,
    };
    actionByResult[result]();
  }

  const gesture = useRecordGesture({
    onTap: () => setHint(HINTS.hold),
    onHoldStart: () => startRecording('held'),
    onHoldEnd: (result) => void endHold(result),
  });

  const hasRecording = status !== 'idle' && !isSending;
  const isHeld = hasRecording && status === 'recording' && mode === 'held';

  return {
    hasRecording,
    isHeld,
    canSend: hasRecording && !isHeld,
    hint,
    gesture,
    isPermissionDenied,
    dismissPermissionDialog: () => setIsPermissionDenied(false),
    startLockedRecording: () => startRecording('locked'),
    stopRecording,
    discardRecording,
    sendRecording,
  };
}
