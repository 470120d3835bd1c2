import { act, fireEvent, screen } from '@testing-library/react-native';
import { atom } from 'nanostores';

import type { RootScreenProps } from '@/navigation/routes';
import type { AppService } from '@/services';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { RemovePasscodeScreen } from '../screens/RemovePasscodeScreen';

async function removePasscode({ isFocused }: { isFocused: boolean }) {
  const navigation = { isFocused: () => isFocused, popTo: jest.fn() };
  const lock = {
    settings: atom({ attemptsLeft: 10 }),
    biometricType: atom(null),
    removePasscode: async () => 'accepted',
  };
  const screenProps = { navigation } as unknown as RootScreenProps<'RemovePasscode'>;
  const appService = { lock } as unknown as AppService;
  renderWithProviders(<RemovePasscodeScreen {...screenProps} />, { appService });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Remove passcode' })));
  return navigation;
}

it('returns to Settings once the passcode is removed', async () => {
  const navigation = await removePasscode({ isFocused: true });

  expect(navigation.popTo).toHaveBeenCalledWith('Settings');
});

it('does not navigate when the user has left during key derivation', async () => {
  const navigation = await removePasscode({ isFocused: false });

  expect(navigation.popTo).not.toHaveBeenCalled();
});
