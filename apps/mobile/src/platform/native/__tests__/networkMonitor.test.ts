import NetInfo from '@react-native-community/netinfo';
import { atom } from 'nanostores';

import type { AppVisibility } from '../../monitors';
import { createNetworkMonitor } from '../networkMonitor';

let mockEmitState: (state: { type: string; isConnected: boolean }) => void;

jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { none: 'none' },
  configure: jest.fn(),
  addEventListener(listener: typeof mockEmitState) {
    mockEmitState = listener;
  },
  refresh: async () => mockEmitState({ type: 'wifi', isConnected: true }),
}));

function createMonitors() {
  const visibility = atom<AppVisibility>('active');
  return { visibility, ...createNetworkMonitor({ visibility }) };
}

it('disables the reachability probe', () => {
  createMonitors();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it('assumes a connection until the first state arrives', () => {
  const { isConnected } = createMonitors();

  expect(isConnected.get()).toBe(true);
});

it('reports the loss of the network', () => {
  const { isConnected } = createMonitors();

  mockEmitState({ type: 'none', isConnected: false });

  expect(isConnected.get()).toBe(false);
});

it('treats a network of unknown type as connected', () => {
  const { isConnected } = createMonitors();

  mockEmitState({ type: 'unknown', isConnected: false });

  expect(isConnected.get()).toBe(true);
});

it('detects a network that returned while the app was in the background', () => {
  const { isConnected, visibility } = createMonitors();
  mockEmitState({ type: 'none', isConnected: false });
  visibility.set('background');

  visibility.set('active');

  expect(isConnected.get()).toBe(true);
});
