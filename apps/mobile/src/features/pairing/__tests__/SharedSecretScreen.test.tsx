import { screen } from '@testing-library/react-native';
import { atom } from 'nanostores';

import type { AppService } from '@/services';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { SharedSecretScreen } from '../screens/SharedSecretScreen';

function renderScreen(status: 'comparing' | 'waitingForStorage') {
  const session = { pairing: { state: atom({ status }) }, connectionStatus: atom('connected') };
  const appService = { state: atom({ status: 'ready', session }) } as unknown as AppService;
  renderWithProviders(<SharedSecretScreen />, { appService });
}

jest.useFakeTimers();

it('shows no alert while the secrets are compared', () => {
  renderScreen('comparing');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('while the pairing cannot be saved', () => {
  it('says that the secrets match', () => {
    renderScreen('waitingForStorage');

    expect(screen.getByText(/Your secrets match/)).toBeOnTheScreen();
  });

  it('asks for free space', () => {
    renderScreen('waitingForStorage');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up some space/);
  });
});
