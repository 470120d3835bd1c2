import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { isPermissionRequestPending, permissions } from '../permissions';

let mockResponse: { status: string; canAskAgain: boolean };
let mockCalls: string[];
let wasPendingDuringPrompt: boolean;

jest.mock('expo', () => ({ PermissionStatus: { GRANTED: 'granted' } }));
jest.mock('react-native', () => ({
  Linking: { openSettings: async () => mockCalls.push('openSettings') },
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => mockResponse,
  requestPermissionsAsync: () => mockGrantPermission('requestPermissions'),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: () => mockRespond('getCamera'),
  requestCameraPermissionsAsync: jest.fn(() => mockGrantPermission('requestCamera')),
}));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: () => mockRespond('getRecording'),
  requestRecordingPermissionsAsync: () => mockGrantPermission('requestRecording'),
}));
jest.mock('../notifications', () => ({
  createNotificationChannel: async () => mockCalls.push('createChannel'),
}));

async function mockRespond(callName: string) {
  mockCalls.push(callName);
  return mockResponse;
}

function mockGrantPermission(callName: string) {
  wasPendingDuringPrompt = isPermissionRequestPending();
  mockResponse = { status: 'granted', canAskAgain: true };
  return mockRespond(callName);
}

beforeEach(() => {
  mockResponse = { status: 'undetermined', canAskAgain: true };
  mockCalls = [];
  wasPendingDuringPrompt = false;
});

it.each([
  { status: 'granted', canAskAgain: true, expectedStatus: 'granted' },
  { status: 'undetermined', canAskAgain: true, expectedStatus: 'undetermined' },
  { status: 'denied', canAskAgain: true, expectedStatus: 'undetermined' },
  { status: 'denied', canAskAgain: false, expectedStatus: 'denied' },
])(
  'reports $status with canAskAgain $canAskAgain as $expectedStatus',
  async ({ expectedStatus, ...response }) => {
    mockResponse = response;

    await expect(permissions.getStatus('notifications')).resolves.toBe(expectedStatus);
  },
);

it('resolves a request to the new status', async () => {
  await expect(permissions.requestPermission('notifications')).resolves.toBe('granted');
});

it('does not request a permission that is granted', async () => {
  mockResponse = { status: 'granted', canAskAgain: true };

  await expect(permissions.requestPermission('camera')).resolves.toBe('granted');

  expect(mockCalls).toEqual(['getCamera']);
});

it('requests a permission again after its prompt was dismissed', async () => {
  mockResponse = { status: 'denied', canAskAgain: false };

  await expect(permissions.requestPermission('camera')).resolves.toBe('granted');
});

it('creates the notification channel before the prompt', async () => {
  await permissions.requestPermission('notifications');

  expect(mockCalls).toEqual(['createChannel', 'requestPermissions']);
});

it.each([
  ['camera', ['getCamera', 'requestCamera']],
  ['microphone', ['getRecording', 'requestRecording']],
] as const)(
  'reads and requests the %s permission through its library',
  async (name, expectedCalls) => {
    await permissions.requestPermission(name);

    expect(mockCalls).toEqual(expectedCalls);
  },
);

it('grants the photo library without a prompt', async () => {
  await expect(permissions.requestPermission('photoLibrary')).resolves.toBe('granted');

  expect(mockCalls).toEqual([]);
});

it('reports a pending request while the prompt is open', async () => {
  await permissions.requestPermission('camera');

  expect(wasPendingDuringPrompt).toBe(true);
});

it('reports no pending request after the answer', async () => {
  await permissions.requestPermission('camera');

  expect(isPermissionRequestPending()).toBe(false);
});

it('reports no pending request after a failure', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockRejectedValueOnce(new Error('no activity'));

  await expect(permissions.requestPermission('camera')).rejects.toThrow('no activity');

  expect(isPermissionRequestPending()).toBe(false);
});

it('opens the system settings', async () => {
  await permissions.openSystemSettings();

  expect(mockCalls).toEqual(['openSettings']);
});
