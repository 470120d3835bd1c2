import { millisecondsInSecond } from 'date-fns/constants';
import { findKey } from 'es-toolkit';
import type { AudioPlayer } from 'expo-audio';
import { atom, computed, map } from 'nanostores';

import type { Conversation, StoredFile } from '@/services';

import { loadAudioPlayer } from './loadAudioPlayer';

interface Playback {
  isPlaying: boolean;
  positionMs: number;
}

export const INITIAL_PLAYBACK: Playback = { isPlaying: false, positionMs: 0 };

const RATE_STEP = 0.5;
const MAX_RATE = 2;
const END_TOLERANCE_SECONDS = 0.1;

/**
 * Plays one file at a time. The native player and the plaintext exist only during playback.
 *
 * `AudioPlayer.pause()` is not used. On iOS it deactivates the audio session 100 ms later, which
 * ends a recording that has just started, and expo-audio restarts a player on returning to the
 * foreground if it was playing when the app left.
 */
export class VoicePlayer {
  readonly playbackById = map<Record<string, Playback | undefined>>({});
  readonly playingFileId = computed(this.playbackById, (playbackById) =>
    findKey(playbackById, (playback) => playback?.isPlaying === true),
  );
  readonly rate = atom(1);

  private activeFile: { id: string; controller: AbortController } | null = null;
  private audioPlayer: AudioPlayer | null = null;

  constructor(
    private readonly mediaReader: Pick<Conversation['mediaReader'], 'openFile'>,
    private readonly onError: () => void,
  ) {}

  /** Starts at the file's last position. A failure is reported through `onError`. */
  async playFile(file: StoredFile): Promise<void> {
    this.pausePlayback();
    const controller = new AbortController();
    this.activeFile = { id: file.id, controller };
    this.updatePlayback(file.id, { isPlaying: true });
    try {
      await this.startAudioPlayer(file, controller.signal);
    } catch {
      if (!controller.signal.aborted) this.failPlayback();
    }
  }

  pausePlayback(): void {
    if (!this.activeFile) return;
    const { id, controller } = this.activeFile;
    this.activeFile = null;
    this.audioPlayer = null;
    controller.abort();
    this.updatePlayback(id, { isPlaying: false });
  }

  resetPlayback(fileId: string): void {
    if (this.activeFile?.id === fileId) this.pausePlayback();
    this.playbackById.setKey(fileId, undefined);
  }

  seekFile(fileId: string, positionMs: number): void {
    this.updatePlayback(fileId, { positionMs });
    if (this.audioPlayer && this.activeFile?.id === fileId) {
      this.applyPosition(this.audioPlayer, fileId).catch(() => this.failPlayback());
    }
  }

  cycleRate(): void {
    const rate = this.rate.get();
    this.rate.set(rate === MAX_RATE ? 1 : rate + RATE_STEP);
    this.applyRate();
  }

  private async startAudioPlayer(file: StoredFile, signal: AbortSignal): Promise<void> {
    const uri = await this.mediaReader.openFile(file, signal);
    if (signal.aborted) return;
    const audioPlayer = await loadAudioPlayer(uri, signal);
    await this.applyPosition(audioPlayer, file.id);
    if (signal.aborted) return;

    this.audioPlayer = audioPlayer;
    this.trackStatus(audioPlayer, file.id);
    this.applyRate();
    audioPlayer.play();
  }

  private trackStatus(audioPlayer: AudioPlayer, fileId: string): void {
    let hasStarted = false;
    audioPlayer.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        this.failPlayback();
      } else if (status.didJustFinish) {
        this.resetPlayback(fileId);
      } else if (status.playing) {
        hasStarted = true;
        this.updatePlayback(fileId, { positionMs: status.currentTime * millisecondsInSecond });
      } else if (hasStarted && audioPlayer.paused) {
        // The system paused the player: for a call, for unplugged headphones, or at the end of the
        // file, which iOS can report before `didJustFinish`.
        const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SECONDS;
        if (isAtEnd) this.resetPlayback(fileId);
        else this.pausePlayback();
      }
    });
  }

  private applyPosition(audioPlayer: AudioPlayer, fileId: string): Promise<void> {
    // Without explicit tolerances, iOS may seek to any distance from the position.
    return audioPlayer.seekTo(this.getPlayback(fileId).positionMs / millisecondsInSecond, 0, 0);
  }

  private applyRate(): void {
    this.audioPlayer?.setPlaybackRate(this.rate.get(), 'high');
  }

  private failPlayback(): void {
    this.pausePlayback();
    this.onError();
  }

  private getPlayback(fileId: string): Playback {
    return this.playbackById.get()[fileId] ?? INITIAL_PLAYBACK;
  }

  private updatePlayback(fileId: string, changes: Partial<Playback>): void {
    this.playbackById.setKey(fileId, { ...this.getPlayback(fileId), ...changes });
  }
}
