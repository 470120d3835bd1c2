import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateMonitor } from '../appStateMonitor';

let mockEmitChange: (status: AppStateStatus) => void;

jest.mock('react-native', () => ({
  AppState: {
    addEventListener(event: string, listener: typeof mockEmitChange) {
      if (event === 'change') mockEmitChange = listener;
    },
  },
}));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('maps the launch status %s to %s', (status, expectedVisibility) => {
  AppState.currentState = status;

  const { visibility } = createAppStateMonitor();

  expect(visibility.get()).toBe(expectedVisibility);
});

it('follows the app into the background', () => {
  AppState.currentState = 'active';
  const { visibility } = createAppStateMonitor();

  mockEmitChange('background');

  expect(visibility.get()).toBe('background');
});
