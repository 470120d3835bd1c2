import {
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from '../biometrics';

const KEY = new Uint8Array(32).fill(7);
const ANDROID_PROMPT_ERROR = Object.assign(new Error('Lockout'), { code: 'ERR_AUTHENTICATION' });
const IOS_CANCEL_ERROR = new Error('→ Caused by: User canceled the operation.');
const { FINGERPRINT, FACIAL_RECOGNITION, IRIS } = AuthenticationType;

let mockStoredValue: string | null;

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
  SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSetThisDeviceOnly',
  getItemAsync: jest.fn(async () => mockStoredValue),
  setItemAsync: jest.fn(async (_key: string, value: string) => {
    mockStoredValue = value;
  }),
  deleteItemAsync: async () => {
    mockStoredValue = null;
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockStoredValue = null;
  Platform.OS = 'ios';
});

describe('getEnrolledType', () => {
  it.each([
    ['ios', [FACIAL_RECOGNITION], 'faceId'],
    ['ios', [FINGERPRINT], 'touchId'],
    ['android', [FINGERPRINT], 'fingerprint'],
    ['android', [FACIAL_RECOGNITION], 'face'],
    ['android', [IRIS], 'other'],
    ['android', [FINGERPRINT, FACIAL_RECOGNITION], 'other'],
  ] as const)(
    'on %s, names the sensor types %j %s',
    async (platform, sensorTypes, expectedType) => {
      Platform.OS = platform;
      jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
      jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([...sensorTypes]);

      await expect(biometrics.getEnrolledType()).resolves.toBe(expectedType);
    },
  );

  it('is null for biometrics that are too weak to guard a key', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_WEAK);

    await expect(biometrics.getEnrolledType()).resolves.toBeNull();
  });
});

describe('writeKey', () => {
  it('requires authentication under a separate keychain service', async () => {
    await biometrics.writeKey(KEY);

    expect(jest.mocked(setItemAsync).mock.lastCall?.[2]).toMatchObject({
      requireAuthentication: true,
      keychainService: 'sotto.biometric',
      keychainAccessible: 'whenPasscodeSetThisDeviceOnly',
    });
  });

  it('does not prompt a second time on Android', async () => {
    Platform.OS = 'android';

    await expect(biometrics.writeKey(KEY)).resolves.toBe(true);

    expect(getItemAsync).not.toHaveBeenCalled();
  });

  it('is false when the Android prompt fails', async () => {
    Platform.OS = 'android';
    jest.mocked(setItemAsync).mockRejectedValueOnce(ANDROID_PROMPT_ERROR);

    await expect(biometrics.writeKey(KEY)).resolves.toBe(false);
  });

  it('stores nothing when the iOS prompt is cancelled', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(IOS_CANCEL_ERROR);

    await expect(biometrics.writeKey(KEY)).resolves.toBe(false);

    expect(mockStoredValue).toBeNull();
  });

  it('rejects on a storage error', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('I/O error.'));

    await expect(biometrics.writeKey(KEY)).rejects.toThrow('I/O error.');
  });
});

describe('readKey', () => {
  beforeEach(() => biometrics.writeKey(KEY));

  it('returns the written key', async () => {
    await expect(biometrics.readKey()).resolves.toEqual({ status: 'accepted', key: KEY });
  });

  it('is invalidated when the item is absent', async () => {
    await biometrics.deleteKey();

    await expect(biometrics.readKey()).resolves.toEqual({ status: 'invalidated' });
  });

  it.each([
    ['ios', IOS_CANCEL_ERROR],
    ['ios', new Error('→ Caused by: Authentication failed.')],
    ['ios', new Error('→ Caused by: User interaction is not allowed.')],
    ['android', ANDROID_PROMPT_ERROR],
  ] as const)('is cancelled on %s after %p', async (platform, error) => {
    Platform.OS = platform;
    jest.mocked(getItemAsync).mockRejectedValueOnce(error);

    await expect(biometrics.readKey()).resolves.toEqual({ status: 'cancelled' });
  });

  it('rejects on a storage error', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('I/O error.'));

    await expect(biometrics.readKey()).rejects.toThrow('I/O error.');
  });
});
