import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('restricts a written item to this device while it is unlocked', async () => {
  await secureStorage.setItem('storeKey', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('storeKey', 'value', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

it('reads an absent item as null', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);

  await expect(secureStorage.getItem('storeKey')).resolves.toBeNull();
});

it('does not report unreadable storage as an absent item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('storeKey')).rejects.toThrow('not allowed');
});

it('deletes an item by its key', async () => {
  await secureStorage.deleteItem('storeKey');

  expect(deleteItemAsync).toHaveBeenCalledWith('storeKey');
});
