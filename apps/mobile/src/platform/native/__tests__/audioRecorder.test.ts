import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioRecorder } from '../audioRecorder';
import { addFile, CACHE_URI, listFileUris, resetDisk } from './fakeFileSystem';

const RECORDING_URI = `${CACHE_URI}/ExpoAudio/recording.m4a`;
const PLAYBACK_MODE = {
  allowsRecording: false,
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
};

const mockAllowHaptics = jest.fn(() => Promise.resolve());
let mockRecorder: ReturnType<typeof createMockRecorder>;
let mockRecorderOptions: object;
let mockIsCallActive: boolean;
let emitStatus: (status: { isFinished: boolean }) => void;

jest.mock('expo-file-system', () => jest.requireActual<object>('./fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    isCallActive: () => mockIsCallActive,
    allowHaptics: mockAllowHaptics,
  }),
}));
jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioRecorder: jest.fn((options: object) => {
      mockRecorderOptions = options;
      return mockRecorder;
    }),
  },
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const listener = { onLevel: jest.fn(), onInterrupted: jest.fn() };

function createMockRecorder() {
  return {
    uri: RECORDING_URI,
    isRecording: false,
    prepareToRecordAsync: async () => addFile(RECORDING_URI),
    record: jest.fn((): void => {
      mockRecorder.isRecording = true;
    }),
    getStatus: jest.fn(() => ({ metering: -25, durationMillis: 40_000 })),
    addListener(_eventName: string, statusListener: typeof emitStatus) {
      emitStatus = statusListener;
      return { remove: jest.fn() };
    },
    stop: jest.fn(),
    release: jest.fn(),
  };
}

const startRecording = () => createAudioRecorder().startRecording(listener);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetDisk();
  Platform.OS = 'ios';
  mockRecorder = createMockRecorder();
  mockIsCallActive = false;
});

afterEach(() => jest.clearAllTimers());

it.each([
  ['ios', { outputFormat: 'aac ' }],
  ['android', { outputFormat: 'mpeg4', audioEncoder: 'aac' }],
] as const)('records metered mono AAC on %s', async (platform, expectedFormat) => {
  Platform.OS = platform;

  await startRecording();

  expect(mockRecorderOptions).toMatchObject({
    ...expectedFormat,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
});

it.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('reports %d dB as level %d', async (metering, expectedLevel) => {
  mockRecorder.getStatus.mockReturnValue({ metering, durationMillis: 100 });
  await startRecording();

  jest.advanceTimersByTime(100);

  expect(listener.onLevel.mock.calls).toEqual([[expectedLevel, 100]]);
});

it('releases the recorder and its file when the microphone is unavailable', async () => {
  mockRecorder.record.mockReturnValue();

  await expect(startRecording()).rejects.toThrow('did not acquire the microphone');

  expect(mockRecorder.release).toHaveBeenCalled();
  expect(listFileUris()).toEqual([]);
});

describe('stop', () => {
  it('returns the file and its duration', async () => {
    const recording = await startRecording();

    await expect(recording.stop()).resolves.toEqual({
      uri: RECORDING_URI,
      mediaType: 'audio/mp4',
      durationMs: 40_000,
    });
  });

  it('ends the metering', async () => {
    const recording = await startRecording();

    await recording.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('releases the recorder and its file when it fails', async () => {
    mockRecorder.stop.mockRejectedValue(new Error('permission was revoked'));
    const recording = await startRecording();

    await expect(recording.stop()).rejects.toThrow('revoked');

    expect(mockRecorder.release).toHaveBeenCalled();
    expect(listFileUris()).toEqual([]);
  });
});

describe('an interruption', () => {
  it('is reported once when iOS pauses the recorder', async () => {
    await startRecording();

    mockRecorder.isRecording = false;
    jest.advanceTimersByTime(500);

    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('is reported for a call on Android, where the recorder continues', async () => {
    Platform.OS = 'android';
    await startRecording();

    mockIsCallActive = true;
    jest.advanceTimersByTime(100);

    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('is reported when the native recorder finishes by itself', async () => {
    await startRecording();

    emitStatus({ isFinished: true });

    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('keeps the duration that was recorded before it', async () => {
    const recording = await startRecording();
    jest.advanceTimersByTime(100);

    mockRecorder.isRecording = false;
    mockRecorder.getStatus.mockReturnValue({ metering: -160, durationMillis: 0 });

    await expect(recording.stop()).resolves.toMatchObject({ durationMs: 40_000 });
  });
});

describe('the audio mode', () => {
  it('is set for playback at launch', () => {
    createAudioRecorder();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining(PLAYBACK_MODE));
  });

  it('allows recording while the recorder runs', async () => {
    await startRecording();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true }),
    );
  });

  it('is restored after a recording, even when iOS refuses to deactivate the session', async () => {
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session is busy'));
    const recording = await startRecording();

    await recording.stop();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining(PLAYBACK_MODE));
  });

  it('is never set on Android', async () => {
    Platform.OS = 'android';
    const recording = await startRecording();

    await recording.stop();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });
});

describe('haptic feedback on iOS', () => {
  it('is allowed during a recording', async () => {
    await startRecording();

    expect(mockAllowHaptics).toHaveBeenCalledTimes(1);
  });

  it('does not stop the recording when the audio session refuses it', async () => {
    mockAllowHaptics.mockRejectedValueOnce(new Error('session is busy'));

    await startRecording();

    expect(mockRecorder.isRecording).toBe(true);
  });
});
