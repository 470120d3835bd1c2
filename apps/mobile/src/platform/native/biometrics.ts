import { base64 } from '@scure/base';
import {
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricKeyResult, Biometrics, BiometricType } from '../biometrics';

const ITEM_KEY = 'storeKey';

const ITEM_OPTIONS: SecureStore.SecureStoreOptions = {
  // A service of its own, so that a change of enrolment cannot invalidate any other item.
  keychainService: 'sotto.biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock Sotto',
};

// iOS has one error code for every Keychain status, so only the message identifies
// errSecUserCanceled, errSecAuthFailed and errSecInteractionNotAllowed.
const IOS_PROMPT_ERROR_PATTERN = /User canceled|Authentication failed|interaction is not allowed/;
const ANDROID_PROMPT_ERROR_CODE = 'ERR_AUTHENTICATION';

/** Whether the prompt was dismissed, was failed, or could not be shown. */
function isPromptError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (Platform.OS === 'ios') return IOS_PROMPT_ERROR_PATTERN.test(error.message);
  return 'code' in error && error.code === ANDROID_PROMPT_ERROR_CODE;
}

async function getEnrolledType(): Promise<BiometricType | null> {
  if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;

  const sensorTypes = await supportedAuthenticationTypesAsync();
  const hasFaceSensor = sensorTypes.includes(AuthenticationType.FACIAL_RECOGNITION);
  if (Platform.OS === 'ios') return hasFaceSensor ? 'faceId' : 'touchId';

  // Android lists its sensors without saying which one is enrolled.
  if (sensorTypes.length > 1) return 'other';
  if (sensorTypes.includes(AuthenticationType.FINGERPRINT)) return 'fingerprint';
  return hasFaceSensor ? 'face' : 'other';
}

async function readKey(): Promise<BiometricKeyResult> {
  try {
    const encodedKey = await SecureStore.getItemAsync(ITEM_KEY, ITEM_OPTIONS);
    if (encodedKey === null) return { status: 'invalidated' };
    return { status: 'accepted', key: base64.decode(encodedKey) };
  } catch (error) {
    if (isPromptError(error)) return { status: 'cancelled' };
    throw error;
  }
}

function deleteKey(): Promise<void> {
  return SecureStore.deleteItemAsync(ITEM_KEY, ITEM_OPTIONS);
}

async function writeKey(key: Uint8Array): Promise<boolean> {
  // A Keychain update would keep the old item's access control, which may be invalidated.
  await deleteKey();
  try {
    await SecureStore.setItemAsync(ITEM_KEY, base64.encode(key), ITEM_OPTIONS);
    // Android prompts on a write. iOS prompts, and asks for Face ID permission, only on a read.
    if (Platform.OS === 'ios') await SecureStore.getItemAsync(ITEM_KEY, ITEM_OPTIONS);
    return true;
  } catch (error) {
    await deleteKey();
    if (isPromptError(error)) return false;
    throw error;
  }
}

export const biometrics: Biometrics = { getEnrolledType, writeKey, readKey, deleteKey };
