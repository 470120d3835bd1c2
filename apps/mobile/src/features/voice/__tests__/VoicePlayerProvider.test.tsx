import { NavigationContainer } from '@react-navigation/native';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createNanoEvents } from 'nanoevents';
import { atom } from 'nanostores';

import type { AppService, Conversation, StoredFile } from '@/services';
import { useConversation } from '@/shared/hooks';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { DraftPlayer } from '../components/DraftPlayer';
import { VoicePlayerProvider } from '../components/VoicePlayerProvider';

jest.mock('@/shared/hooks/useConversation');

const draft = { id: 'draft', attachment: { durationMs: 8000 } } as StoredFile;

async function renderPlayingDraft() {
  jest.mocked(useConversation).mockReturnValue({
    mediaReader: { openFile: () => new Promise(jest.fn()) },
    voiceRecorder: { state: atom({ status: 'review', draft }) },
  } as unknown as Conversation);
  const visibility = atom('active');
  const headphoneEvents = createNanoEvents();
  const audioOutputMonitor = {
    onHeadphonesDisconnected: (listener: () => void) => headphoneEvents.on('disconnect', listener),
  };
  renderWithProviders(
    <NavigationContainer>
      <VoicePlayerProvider>
        <DraftPlayer draft={draft} />
      </VoicePlayerProvider>
    </NavigationContainer>,
    { appService: { visibility, audioOutputMonitor } as unknown as AppService },
  );
  await userEvent.press(screen.getByRole('button', { name: 'Play recording' }));
  await screen.findByRole('button', { name: 'Pause playback' });
  return { visibility, headphoneEvents };
}

it('pauses when the headphones disconnect', async () => {
  const { headphoneEvents } = await renderPlayingDraft();

  act(() => headphoneEvents.emit('disconnect'));

  expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});

it('pauses when the app moves to the background', async () => {
  const { visibility } = await renderPlayingDraft();

  act(() => visibility.set('background'));

  expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});
