import { atom } from 'nanostores';

import type { AudioRecorder, RecordingListener } from '@/platform';

import type { FakeProcess } from '../FakeProcess';
import type { FakeTemporaryFiles } from '../FakeTemporaryFiles';
import {
  METERING_INTERVAL_MS,
  type MediaFile,
  type Microphone,
  type MicrophoneCapture,
} from './mediaBackend';

interface Recording {
  listener: RecordingListener;
  capture: MicrophoneCapture;
  /** The time that `emitLevels` has added to the capture's own duration. */
  simulatedMs: number;
}

export class FakeAudioRecorder {
  readonly isMicrophoneActive = atom(false);

  private recording: Recording | null = null;

  constructor(
    public microphone: Microphone,
    private readonly temporaryFiles: FakeTemporaryFiles,
  ) {}

  /** Reports each level, from 0 to 1, as a further 100 ms of the active recording, if any. */
  emitLevels(levels: number[]): void {
    for (const level of levels) {
      if (this.recording) this.recording.simulatedMs += METERING_INTERVAL_MS;
      this.reportLevel(level);
    }
  }

  /** Simulates an incoming call. */
  interruptRecording(): void {
    this.recording?.listener.onInterrupted();
  }

  createAdapter(process: FakeProcess): AudioRecorder {
    const writeFile = process.bindFunction((file: MediaFile) =>
      this.temporaryFiles.storeFile(file),
    );
    return {
      startRecording: process.bindFunction(async (listener) => {
        const recording = await this.openRecording(listener);
        process.bindSubscription(() => {
          if (this.recording === recording) void this.closeRecording(recording);
        });
        return {
          stop: process.bindFunction(async () => {
            const durationMs = getDurationMs(recording);
            const file = await this.closeRecording(recording);
            return { uri: await writeFile(file), mediaType: file.mediaType, durationMs };
          }),
        };
      }),
    };
  }

  private async openRecording(listener: RecordingListener): Promise<Recording> {
    if (this.recording) throw new Error('cannot start a recording: another one is active');
    const capture = await this.microphone.startCapture((level) => this.reportLevel(level));
    const recording = { listener, capture, simulatedMs: 0 };
    this.recording = recording;
    this.isMicrophoneActive.set(true);
    return recording;
  }

  private closeRecording(recording: Recording): Promise<MediaFile> {
    if (this.recording !== recording) throw new Error('the recording is already stopped');
    this.recording = null;
    this.isMicrophoneActive.set(false);
    return recording.capture.close();
  }

  private reportLevel(level: number): void {
    this.recording?.listener.onLevel(level, getDurationMs(this.recording));
  }
}

function getDurationMs({ capture, simulatedMs }: Recording): number {
  return capture.getDurationMs() + simulatedMs;
}
