import { AppState, Platform, type AppStateStatus } from 'react-native';

import { createAppStateMonitor } from '../appStateMonitor';
import { isPermissionRequestPending } from '../permissions';

let mockEmitChange: (status: AppStateStatus) => void;
let mockEmitActivityStopped: () => void;

jest.mock('react-native', () => ({
  Platform: {},
  AppState: {
    addEventListener(event: string, listener: typeof mockEmitChange) {
      if (event === 'change') mockEmitChange = listener;
    },
  },
}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    addListener(event: string, listener: typeof mockEmitActivityStopped) {
      if (event === 'onActivityStopped') mockEmitActivityStopped = listener;
    },
  }),
}));
jest.mock('../permissions', () => ({ isPermissionRequestPending: jest.fn() }));

beforeEach(() => {
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  jest.mocked(isPermissionRequestPending).mockReturnValue(false);
});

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

it.each(['ios', 'android'] as const)('follows the app into the background on %s', (platform) => {
  Platform.OS = platform;
  const { visibility } = createAppStateMonitor();

  mockEmitChange('background');

  expect(visibility.get()).toBe('background');
});

describe('during a permission request', () => {
  function monitorPendingRequest(platform: 'ios' | 'android') {
    Platform.OS = platform;
    const monitor = createAppStateMonitor();
    jest.mocked(isPermissionRequestPending).mockReturnValue(true);
    return monitor;
  }

  it('reports the activity that the prompt pauses as inactive', () => {
    const { visibility } = monitorPendingRequest('android');

    mockEmitChange('background');

    expect(visibility.get()).toBe('inactive');
  });

  it('reports an activity that resumes before the request settles as active', () => {
    const { visibility } = monitorPendingRequest('android');
    mockEmitChange('background');

    mockEmitChange('active');

    expect(visibility.get()).toBe('active');
  });

  it('reports the background when the user leaves the app on Android', () => {
    const { visibility } = monitorPendingRequest('android');
    mockEmitChange('background');

    mockEmitActivityStopped();

    expect(visibility.get()).toBe('background');
  });

  it('reports the background when the user leaves the app on iOS', () => {
    const { visibility } = monitorPendingRequest('ios');

    mockEmitChange('background');

    expect(visibility.get()).toBe('background');
  });
});
