import { Mutex } from 'async-mutex';
import { atom, type WritableAtom } from 'nanostores';

import type { ActiveRecording, EncodedFile } from '@/platform';
import type { StoredFile } from '@/storage';

import { getFileDirectory } from '../attachments/EncryptedFile';
import type { SendService } from '../messaging/SendService';
import { MEDIA_LIMITS } from '../payloads/mediaLimits';
import type { ConversationContext } from '../shared/conversationContext';
import { storeFile } from './storeFile';
import { deleteTemporaryFiles, readTemporaryFile } from './temporaryFiles';
import { computeWaveform } from './waveform';

const MIN_DURATION_MS = 500;
const RECENT_LEVEL_COUNT = 40;
const { maxDurationMs } = MEDIA_LIMITS.voice;

type Recording = EncodedFile & { durationMs: number; waveform: number[] };

/**
 * A plaintext recording that could not be saved as a draft. It belongs to the app and not to the
 * session, because the user leaves the app to free space, which can lock it.
 */
export type UnsavedRecordingStore = WritableAtom<Recording | null>;

/** In `review` the draft is encrypted and durable. In `unsaved` it could not be written. */
export type VoiceRecorderState =
  | { status: 'idle' }
  | { status: 'recording'; durationMs: number; levels: number[] }
  | { status: 'review'; draft: StoredFile }
  | { status: 'unsaved' };

/** `permissionGranted`: the system prompt interrupted the press, so nothing is recording. */
export type RecordingStartResult = 'started' | 'permissionGranted' | 'permissionDenied';

/** Records voice notes. Calls run in turn, so a release can safely follow a pending start. */
export class VoiceRecorder {
  readonly state = atom<VoiceRecorderState>({ status: 'idle' });

  private readonly mutex = new Mutex();
  private activeRecording: ActiveRecording | null = null;
  private levels: number[] = [];

  constructor(
    private readonly context: ConversationContext,
    private readonly sender: SendService,
    private readonly unsavedRecording: UnsavedRecordingStore,
  ) {
    const { voiceDraft } = context.database.preferences.get();
    if (voiceDraft) this.state.set({ status: 'review', draft: voiceDraft });
    else if (unsavedRecording.get()) this.state.set({ status: 'unsaved' });
  }

  startRecording(): Promise<RecordingStartResult> {
    const { permissions, audioRecorder } = this.context.adapters;
    return this.mutex.runExclusive(async () => {
      if ((await permissions.getStatus('microphone')) !== 'granted') {
        const status = await permissions.requestPermission('microphone');
        return status === 'granted' ? 'permissionGranted' : 'permissionDenied';
      }
      if (this.state.get().status === 'idle') {
        this.levels = [];
        this.activeRecording = await audioRecorder.startRecording({
          onLevel: (level, durationMs) => this.handleLevel(level, durationMs),
          onInterrupted: () => void this.interruptRecording(),
        });
        this.state.set({ status: 'recording', durationMs: 0, levels: [] });
      }
      return 'started';
    });
  }

  /** Keeps the recording for review. */
  stopRecording(): Promise<void> {
    return this.mutex.runExclusive(() => this.finishRecording());
  }

  /** As `stopRecording`, for a stop that the user did not ask for. A failure shows in `state`. */
  interruptRecording(): Promise<void> {
    return this.stopRecording().catch(() => {});
  }

  sendRecording(): Promise<'sent' | 'tooShort'> {
    return this.mutex.runExclusive(async () => {
      const unsavedRecording = this.unsavedRecording.get();
      if (unsavedRecording) await this.saveDraft(unsavedRecording);
      else await this.finishRecording();

      const state = this.state.get();
      if (state.status !== 'review') return 'tooShort';
      await this.context.database.runTransaction(async (repositories) => {
        await repositories.preferences.set('voiceDraft', null);
        await this.sender.queueNewMessage(repositories, { ...state.draft, kind: 'voice' });
      });
      this.state.set({ status: 'idle' });
      return 'sent';
    });
  }

  discardRecording(): Promise<void> {
    const { database, adapters } = this.context;
    return this.mutex.runExclusive(async () => {
      const state = this.state.get();
      if (state.status === 'review') {
        await database.runTransaction(({ preferences }) => preferences.set('voiceDraft', null));
        this.state.set({ status: 'idle' });
        await adapters.privateFiles.deleteDirectory(getFileDirectory(state.draft.id));
      } else {
        await this.deleteRecording(this.unsavedRecording.get() ?? (await this.releaseMicrophone()));
      }
    });
  }

  private handleLevel(level: number, durationMs: number): void {
    if (!this.activeRecording) return;
    this.levels.push(level);
    this.state.set({
      status: 'recording',
      durationMs,
      levels: this.levels.slice(-RECENT_LEVEL_COUNT),
    });
    if (durationMs >= maxDurationMs) void this.interruptRecording();
  }

  private async finishRecording(): Promise<void> {
    const recording = await this.releaseMicrophone();
    if (!recording) return;
    if (recording.durationMs < MIN_DURATION_MS) await this.deleteRecording(recording);
    else await this.saveDraft(recording);
  }

  private async releaseMicrophone(): Promise<Recording | null> {
    const { activeRecording } = this;
    if (!activeRecording) return null;
    this.activeRecording = null;
    try {
      return { ...(await activeRecording.stop()), waveform: computeWaveform(this.levels) };
    } catch (error) {
      this.state.set({ status: 'idle' });
      throw error;
    }
  }

  private async deleteRecording(recording: Recording | null): Promise<void> {
    this.state.set({ status: 'idle' });
    if (recording) await this.deletePlaintext(recording);
  }

  private deletePlaintext({ uri }: Recording): Promise<void> {
    this.unsavedRecording.set(null);
    return deleteTemporaryFiles(this.context.adapters.temporaryFiles, [uri]);
  }

  private async saveDraft(recording: Recording): Promise<void> {
    const { database, adapters } = this.context;
    const description = {
      mediaType: recording.mediaType,
      durationMs: Math.min(Math.round(recording.durationMs), maxDurationMs),
      waveform: recording.waveform,
    };
    const saveReference = async (draft: StoredFile) => {
      await database.runTransaction(({ preferences }) => preferences.set('voiceDraft', draft));
      this.state.set({ status: 'review', draft });
    };

    try {
      await readTemporaryFile(adapters.temporaryFiles, recording.uri, (content) =>
        storeFile(this.context, { kind: 'voice', content, description, saveReference }),
      );
    } catch (error) {
      this.unsavedRecording.set(recording);
      this.state.set({ status: 'unsaved' });
      throw error;
    }
    await this.deletePlaintext(recording);
  }
}
