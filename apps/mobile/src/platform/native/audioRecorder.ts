import { clamp, noop } from 'es-toolkit';
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type AudioRecorder as NativeRecorder,
  type RecordingOptionsAndroid,
  type RecordingOptionsIos,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { ActiveRecording, AudioRecorder, RecordingListener } from '../media';
import { getAndroidMediaModule } from './androidMediaModule';
import { applyPlaybackMode, beginRecordingSession, endRecordingSession } from './audioSession';
import { temporaryFiles } from './temporaryFiles';

const METERING_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

// Five minutes take about 2.4 MB.
const COMMON_OPTIONS = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const IOS_OPTIONS: RecordingOptionsIos = {
  outputFormat: IOSOutputFormat.MPEG4AAC,
  audioQuality: AudioQuality.HIGH,
};
const ANDROID_OPTIONS: RecordingOptionsAndroid = { outputFormat: 'mpeg4', audioEncoder: 'aac' };

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
}

/** The library has no event for a call: iOS pauses the recorder, and Android records silence. */
function isInterrupted(recorder: NativeRecorder): boolean {
  if (!recorder.isRecording) return true;
  return Platform.OS === 'android' && getAndroidMediaModule().isCallActive();
}

/** Reports levels until the first interruption. `stop` returns the recorded duration in ms. */
function monitorRecorder(recorder: NativeRecorder, listener: RecordingListener) {
  // After an interruption, the duration that iOS reports is either zero or still increasing.
  let lastDurationMs = 0;

  const timer = setInterval(() => {
    if (isInterrupted(recorder)) return reportInterruption();
    const { metering, durationMillis } = recorder.getStatus();
    lastDurationMs = durationMillis;
    listener.onLevel(convertDecibelsToLevel(metering), durationMillis);
  }, METERING_INTERVAL_MS);

  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) reportInterruption();
  });

  function removeListeners(): void {
    clearInterval(timer);
    subscription.remove();
  }

  function reportInterruption(): void {
    removeListeners();
    listener.onInterrupted();
  }

  return {
    stop(): number {
      removeListeners();
      return recorder.isRecording ? recorder.getStatus().durationMillis : lastDurationMs;
    },
  };
}

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await endRecordingSession();
}

async function startRecording(listener: RecordingListener): Promise<ActiveRecording> {
  // The constructor takes the platform's options at the top level, as `useAudioRecorder` passes them.
  const recorder = new AudioModule.AudioRecorder({
    ...COMMON_OPTIONS,
    ...(Platform.OS === 'ios' ? IOS_OPTIONS : ANDROID_OPTIONS),
  });
  let uri = '';
  try {
    await beginRecordingSession();
    await recorder.prepareToRecordAsync();
    if (!recorder.uri) throw new Error('recorder.uri is empty after prepareToRecordAsync');
    uri = recorder.uri;
    recorder.record();
    // iOS does not throw when another app holds the microphone.
    if (isInterrupted(recorder)) throw new Error('record() did not acquire the microphone');
  } catch (error) {
    await releaseRecorder(recorder);
    if (uri) await temporaryFiles.deleteFile(uri);
    throw error;
  }

  const monitor = monitorRecorder(recorder, listener);
  return {
    async stop() {
      try {
        const durationMs = monitor.stop();
        await recorder.stop();
        return { uri, mediaType: 'audio/mp4', durationMs };
      } catch (error) {
        await temporaryFiles.deleteFile(uri);
        throw error;
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

/** Also applies the playback mode, without which the silent switch mutes voice notes on iOS. */
export function createAudioRecorder(): AudioRecorder {
  // A refusal must not stop the launch, and the end of each recording applies the mode again.
  applyPlaybackMode().catch(noop);
  return { startRecording };
}
