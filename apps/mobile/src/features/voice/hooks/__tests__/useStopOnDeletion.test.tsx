import { act, renderHook } from '@testing-library/react-native';
import { atom } from 'nanostores';

import type { Conversation, StoredFile, VoiceRecorderState } from '@/services';
import { useConversation } from '@/shared/hooks';

import { VoicePlayer } from '../../player/VoicePlayer';
import { useStopOnDeletion } from '../useStopOnDeletion';

jest.mock('@/shared/hooks/useConversation');

const file = { id: 'voice-1' } as StoredFile;

/** Plays `file` in a conversation whose history has no message with its id. */
function renderPlayback(recorderState: VoiceRecorderState) {
  const changeCount = atom(0);
  jest.mocked(useConversation).mockReturnValue({
    history: { changeCount, findMessage: () => Promise.resolve(null) },
    voiceRecorder: { state: atom(recorderState) },
  } as unknown as Conversation);
  const voicePlayer = new VoicePlayer({ openFile: () => new Promise(jest.fn()) }, jest.fn());
  void voicePlayer.playFile(file);
  renderHook(() => useStopOnDeletion(voicePlayer));
  return {
    emitHistoryChange: () => act(async () => changeCount.set(1)),
    isPlaying: () => voicePlayer.playbackById.get()[file.id]?.isPlaying,
  };
}

it('stops a voice note whose message is deleted', async () => {
  const { emitHistoryChange, isPlaying } = renderPlayback({ status: 'idle' });

  await emitHistoryChange();

  expect(isPlaying()).toBe(false);
});

it('keeps playing a draft, which has no message yet', async () => {
  const { emitHistoryChange, isPlaying } = renderPlayback({ status: 'review', draft: file });

  await emitHistoryChange();

  expect(isPlaying()).toBe(true);
});
