import { noop } from 'es-toolkit';
import { requireNativeModule } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

/** Implemented in modules/sotto-media/ios. */
interface RecordingHapticsModule {
  allowHaptics(): Promise<void>;
}

// Only iOS needs a mode. Android's defaults are equivalent, and `setAudioModeAsync` there turns on
// the speakerphone, even during a call.

const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  shouldPlayInBackground: false,
  interruptionMode: 'doNotMix',
};

/** Does not activate the session, so another app's audio continues until something plays. */
export async function applyPlaybackMode(): Promise<void> {
  if (Platform.OS === 'ios') await setAudioModeAsync(PLAYBACK_MODE);
}

export async function beginRecordingSession(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
  // Haptic feedback is optional, so a refusal must not stop the recording.
  await requireNativeModule<RecordingHapticsModule>('RecordingHaptics').allowHaptics().catch(noop);
}

/** Lets another app's audio resume. Never rejects: iOS can refuse either step during a call. */
export async function endRecordingSession(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.allSettled([setIsAudioActiveAsync(false), applyPlaybackMode()]);
}
