import { act, screen, userEvent } from '@testing-library/react-native';
import { atom } from 'nanostores';

import type { AppService, AppState, PairingState, SealedPairing, Session } from '@/services';
import { Button } from '@/shared/components';

import { renderWithProviders } from '../../../test-support/renderWithProviders';
import { RootNavigator } from '../RootNavigator';
import type { RootScreenProps } from '../routes';

jest.mock('@/features/chat', () => ({ ChatScreen: MockChatScreen }));
jest.mock('@/features/unpair', () => ({
  EraseScreen: () => null,
  UnpairScreen: () => null,
  UnpairSheets: () => null,
}));

function MockChatScreen({ navigation }: RootScreenProps<'Chat'>) {
  return <Button label="Open settings" onPress={() => navigation.navigate('Settings')} />;
}

const PAIRING: SealedPairing = {
  roomId: 'room-id',
  peerDeviceId: 'peer-device-id',
  role: 'initiator',
  fingerprint: '7KQ4M2XD',
  sealedAt: new Date(2027, 0, 9).getTime(),
  sessionKey: new Uint8Array(32),
};

function renderNavigator(appState: AppState) {
  const appService = {
    state: atom(appState),
    launch: jest.fn(),
    createIdentity: jest.fn(),
    eraseAndStartOver: jest.fn(),
    visibility: atom('active'),
    appearance: { setting: atom('system') },
    lock: {
      settings: atom({
        hasPasscode: true,
        isBiometricEnabled: false,
        locksOnBackground: true,
        attemptsLeft: 10,
      }),
      biometricType: atom(null),
    },
  };
  renderWithProviders(<RootNavigator />, { appService: appService as unknown as AppService });
  return appService;
}

function renderWithPairingState(initialState: PairingState) {
  const pairingState = atom(initialState);
  const session = {
    connectionStatus: atom('connected'),
    pairing: { state: pairingState },
    notifications: { permission: atom('granted') },
    conversation: atom({
      pairing: PAIRING,
      // The query stays pending, so that it updates no screen after its test has ended.
      history: { changeCount: atom(0), getMediaBytes: () => new Promise(() => {}) },
      settings: { nickname: atom(null), isTypingIndicatorEnabled: atom(true) },
      disappearing: { setting: atom('off') },
    }),
  };
  const readyState: AppState = { status: 'ready', session: session as unknown as Session };
  const { state: appState } = renderNavigator(readyState);
  return { pairingState, appState, readyState };
}

async function renderLockedFromSettings() {
  const stores = renderWithPairingState({ status: 'sealed', pairing: PAIRING });
  await pressButton('Open settings');
  act(() => stores.appState.set({ status: 'locked' }));
  return stores;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
}

describe('without an identity', () => {
  it('creates the identity when Begin is pressed', async () => {
    const appService = renderNavigator({ status: 'noIdentity' });

    await pressButton('Begin');

    expect(appService.createIdentity).toHaveBeenCalledTimes(1);
  });

  it('reports a storage error and leaves Begin enabled', async () => {
    const appService = renderNavigator({ status: 'noIdentity' });
    appService.createIdentity.mockRejectedValue(new Error('disk is full'));

    await pressButton('Begin');

    expect(await screen.findByRole('alert', { name: /couldn't save your keys/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Begin' })).toBeEnabled();
  });
});

describe('after a failed launch', () => {
  it('launches again when Try again is pressed', async () => {
    const appService = renderNavigator({ status: 'launchFailed', reason: 'storageUnreadable' });

    await pressButton('Try again');

    expect(appService.launch).toHaveBeenCalledTimes(1);
  });

  it('offers no erase for an unexpected error before a retry', () => {
    renderNavigator({ status: 'launchFailed', reason: 'unexpected' });

    expect(screen.queryByRole('button', { name: 'Erase and start over' })).toBeNull();
  });

  it('erases on confirmation when an unexpected error persists after a retry', async () => {
    const appService = renderNavigator({ status: 'launchFailed', reason: 'unexpected' });
    await pressButton('Try again');
    await pressButton('Erase and start over');

    await pressButton('Erase forever');

    expect(appService.eraseAndStartOver).toHaveBeenCalledTimes(1);
  });

  it('offers no erase when secure storage stays unreadable after a retry', async () => {
    renderNavigator({ status: 'launchFailed', reason: 'storageUnreadable' });

    await pressButton('Try again');

    expect(screen.queryByRole('button', { name: 'Erase and start over' })).toBeNull();
  });
});

describe('while locked', () => {
  it('unmounts the screens of the session', async () => {
    await renderLockedFromSettings();

    expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
    expect(screen.queryByText(/settings/i, { includeHiddenElements: true })).toBeNull();
  });

  it('restores the screen stack on unlock', async () => {
    const { appState, readyState } = await renderLockedFromSettings();

    act(() => appState.set(readyState));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('discards the screen stack on erase', async () => {
    const { appState, readyState } = await renderLockedFromSettings();

    act(() => appState.set({ status: 'erasing', reason: 'userRequested' }));
    act(() => appState.set(readyState));

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  });

  it('does not erase when the confirmation is cancelled', async () => {
    const appService = renderNavigator({ status: 'locked' });
    await pressButton('Forgot passcode?');
    await pressButton('Erase and start over');

    await pressButton('Keep it');

    expect(appService.eraseAndStartOver).not.toHaveBeenCalled();
  });
});

describe('without a pairing', () => {
  it('starts at Pair Choice', () => {
    renderWithPairingState({ status: 'idle' });

    expect(screen.getByText('Create code')).toBeOnTheScreen();
  });

  it('removes Pair Choice from the stack once the pairing is sealed', () => {
    const { pairingState } = renderWithPairingState({ status: 'idle' });

    act(() => pairingState.set({ status: 'sealed', pairing: PAIRING }));

    expect(screen.queryByText('Create code', { includeHiddenElements: true })).toBeNull();
  });
});

describe('with a sealed pairing', () => {
  it("displays the pairing date in the locale's format", async () => {
    renderWithPairingState({ status: 'sealed', pairing: PAIRING });

    await pressButton('Open settings');

    expect(screen.getByText('Sealed on Jan 9, 2027')).toBeOnTheScreen();
  });

  it('opens the fingerprint from Settings', async () => {
    renderWithPairingState({ status: 'sealed', pairing: PAIRING });
    await pressButton('Open settings');

    await pressButton(/^Safety fingerprint/);

    expect(screen.getByTestId('fingerprint')).toHaveTextContent('7KQ4 M2XD');
  });
});
