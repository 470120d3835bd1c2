import { act, screen, userEvent } from '@testing-library/react-native';
import { atom } from 'nanostores';
import { BackHandler } from 'react-native';

import type { AppService, UnpairState } from '@/services';
import { Button } from '@/shared/components';

import { pressAndroidBackButton } from '../../../test-support/pressAndroidBackButton';
import { renderWithProviders } from '../../../test-support/renderWithProviders';
import { RootNavigator } from '../RootNavigator';
import type { RootScreenProps } from '../routes';

jest.mock('@/features/chat', () => ({ ChatScreen: MockChatScreen }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

function MockChatScreen({ navigation }: RootScreenProps<'Chat'>) {
  return <Button label="Open privacy" onPress={() => navigation.navigate('Privacy')} />;
}

async function renderPrivacyAboveChat() {
  const unpairState = atom<UnpairState>({ status: 'sealed' });
  const session = {
    pairing: { state: atom({ status: 'sealed' }) },
    conversation: atom({ unpair: { state: unpairState }, settings: { nickname: atom(null) } }),
  };
  const appService = {
    state: atom<object>({ status: 'ready', session }),
    visibility: atom('active'),
    lock: { settings: atom({ hasPasscode: true, attemptsLeft: 10 }), biometricType: atom(null) },
  };
  renderWithProviders(<RootNavigator />, { appService: appService as unknown as AppService });
  await userEvent.press(screen.getByRole('button', { name: 'Open privacy' }));
  return { unpairState, appState: appService.state };
}

async function renderLocked() {
  const { appState } = await renderPrivacyAboveChat();
  act(() => appState.set({ status: 'locked' }));
}

async function pressBackAndRunTimers() {
  pressAndroidBackButton();
  await act(() => jest.runOnlyPendingTimersAsync());
}

it('returns to the previous screen', async () => {
  await renderPrivacyAboveChat();

  await pressBackAndRunTimers();

  expect(screen.queryByRole('heading', { name: 'Privacy' })).toBeNull();
});

describe('while locked', () => {
  it('leaves the app, with Unlock still displayed', async () => {
    const exitAppSpy = jest.spyOn(BackHandler, 'exitApp');
    await renderLocked();

    await pressBackAndRunTimers();

    expect(exitAppSpy).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  it('goes no further than Unlock from Forgot passcode', async () => {
    await renderLocked();
    await userEvent.press(screen.getByRole('button', { name: 'Forgot passcode?' }));

    await pressBackAndRunTimers();
    await pressBackAndRunTimers();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });
});

describe('with a blocking sheet', () => {
  beforeEach(async () => {
    const { unpairState } = await renderPrivacyAboveChat();
    act(() => unpairState.set({ status: 'incoming' }));
  });

  it('keeps the sheet open', async () => {
    await pressBackAndRunTimers();

    expect(screen.getByRole('button', { name: 'Confirm ending' })).toBeOnTheScreen();
  });

  it('keeps the screen below the sheet', async () => {
    await pressBackAndRunTimers();

    expect(screen.getByText('Privacy', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

it('closes a dismissible sheet', async () => {
  const { unpairState } = await renderPrivacyAboveChat();
  act(() => unpairState.set({ status: 'endedByPeer' }));

  await pressBackAndRunTimers();

  expect(screen.queryByText('Keep reading')).toBeNull();
});
