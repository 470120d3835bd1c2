import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { StoredFile } from '@/services';

import { VoicePlayer } from '../VoicePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const FIRST_FILE = { id: 'first' } as StoredFile;
const SECOND_FILE = { id: 'second' } as StoredFile;

type StatusListener = (status: Partial<AudioStatus>) => void;

function mockNextAudioPlayer(loadStatus: Partial<AudioStatus> = { isLoaded: true }) {
  const listeners = new Set<StatusListener>();
  const audioPlayer = {
    paused: false,
    play: jest.fn(),
    seekTo: jest.fn(() => Promise.resolve()),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (_eventName: string, listener: StatusListener) => listeners.add(listener),
    removeAllListeners: () => listeners.clear(),
    emitStatus: (status: Partial<AudioStatus>) => listeners.forEach((listener) => listener(status)),
  };
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    queueMicrotask(() => audioPlayer.emitStatus(loadStatus));
    return audioPlayer as unknown as AudioPlayer;
  });
  return audioPlayer;
}

function createVoicePlayer() {
  const signalById = new Map<string, AbortSignal>();
  const openFile = async (file: StoredFile, signal: AbortSignal) => {
    signalById.set(file.id, signal);
    return `file:///${file.id}.m4a`;
  };
  const onError = jest.fn();
  const voicePlayer = new VoicePlayer({ openFile }, onError);
  return {
    voicePlayer,
    onError,
    audioPlayer: mockNextAudioPlayer(),
    getPlayback: (file: StoredFile) => voicePlayer.playbackById.get()[file.id],
    isFileOpen: (file: StoredFile) => signalById.get(file.id)?.aborted === false,
  };
}

async function playFirstFileUntil(currentTime: number) {
  const context = createVoicePlayer();
  await context.voicePlayer.playFile(FIRST_FILE);
  context.audioPlayer.emitStatus({ playing: true, currentTime });
  return context;
}

it('releases the previous file and its player when another file starts', async () => {
  const { voicePlayer, audioPlayer, isFileOpen } = await playFirstFileUntil(1);
  mockNextAudioPlayer();

  await voicePlayer.playFile(SECOND_FILE);

  expect(audioPlayer.release).toHaveBeenCalled();
  expect(isFileOpen(FIRST_FILE)).toBe(false);
  expect(isFileOpen(SECOND_FILE)).toBe(true);
});

it('resumes at the exact position of the pause', async () => {
  const { voicePlayer } = await playFirstFileUntil(3);
  voicePlayer.pausePlayback();
  const nextAudioPlayer = mockNextAudioPlayer();

  await voicePlayer.playFile(FIRST_FILE);

  expect(nextAudioPlayer.seekTo).toHaveBeenCalledWith(3, 0, 0);
});

it('does not play a file that was paused during decryption', async () => {
  const { voicePlayer, audioPlayer } = createVoicePlayer();
  const playPromise = voicePlayer.playFile(FIRST_FILE);

  voicePlayer.pausePlayback();
  await playPromise;

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

it('closes and rewinds the file when it ends', async () => {
  const { audioPlayer, getPlayback, isFileOpen } = await playFirstFileUntil(8);

  audioPlayer.emitStatus({ didJustFinish: true });

  expect(getPlayback(FIRST_FILE)).toBeUndefined();
  expect(isFileOpen(FIRST_FILE)).toBe(false);
});

it('keeps the position when the system pauses the player', async () => {
  const { audioPlayer, getPlayback } = await playFirstFileUntil(2);

  audioPlayer.paused = true;
  audioPlayer.emitStatus({ playing: false, currentTime: 2, duration: 8 });

  expect(getPlayback(FIRST_FILE)).toEqual({ isPlaying: false, positionMs: 2000 });
});

it('applies the selected rate to the next file, with pitch correction', async () => {
  const { voicePlayer, audioPlayer } = createVoicePlayer();
  voicePlayer.cycleRate();

  await voicePlayer.playFile(FIRST_FILE);

  expect(audioPlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
});

it('reports and closes a file that cannot be decoded', async () => {
  const { voicePlayer, onError, isFileOpen } = createVoicePlayer();
  mockNextAudioPlayer({ error: 'unsupported format' });

  await voicePlayer.playFile(FIRST_FILE);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(isFileOpen(FIRST_FILE)).toBe(false);
});
