import { Platform } from 'react-native';

import { createPrivateDirectory } from '../privateDirectory';

const DIRECTORY_URI = 'file:///documents/private';

let mockCalls: string[];

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    excludeFromBackup: async (uri: string) => mockCalls.push(`exclude ${uri}`),
  }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: jest.fn((parentUri: string, name: string) => {
    const uri = `${parentUri}/${name}`;
    return { uri, create: () => mockCalls.push(`create ${uri}`) };
  }),
}));

beforeEach(() => {
  mockCalls = [];
  Platform.OS = 'ios';
});

it('creates the directory and then excludes it from backup on iOS', async () => {
  await createPrivateDirectory();

  expect(mockCalls).toEqual([`create ${DIRECTORY_URI}`, `exclude ${DIRECTORY_URI}`]);
});

it('applies the exclusion on every call', async () => {
  await createPrivateDirectory();
  await createPrivateDirectory();

  expect(mockCalls.filter((call) => call.startsWith('exclude'))).toHaveLength(2);
});

it('does not call the iOS module on Android', async () => {
  Platform.OS = 'android';

  await createPrivateDirectory();

  expect(mockCalls).toEqual([`create ${DIRECTORY_URI}`]);
});
