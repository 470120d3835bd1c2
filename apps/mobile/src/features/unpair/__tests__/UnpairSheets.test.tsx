import { act, fireEvent, screen } from '@testing-library/react-native';
import { atom } from 'nanostores';
import { Keyboard } from 'react-native';

import type { AppService, UnpairState } from '@/services';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { UnpairSheets } from '../components/UnpairSheets';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.useFakeTimers();

function renderIncomingRequest() {
  const unpair = {
    state: atom<UnpairState>({ status: 'incoming' }),
    confirmRequest: jest.fn(() => Promise.resolve()),
  };
  const session = { conversation: atom({ unpair, settings: { nickname: atom(null) } }) };
  const appService = { state: atom({ status: 'ready', session }) } as unknown as AppService;
  renderWithProviders(<UnpairSheets />, { appService });
  return unpair;
}

function pressConfirm() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Confirm ending' })));
}

function runPendingTimers() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

it('dismisses the keyboard when a request arrives', () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  renderIncomingRequest();

  expect(dismissSpy).toHaveBeenCalled();
});

it('ignores a tap that lands as the sheet appears', async () => {
  const unpair = renderIncomingRequest();

  await pressConfirm();

  expect(unpair.confirmRequest).not.toHaveBeenCalled();
});

it('shows a failed confirmation inside the sheet', async () => {
  const unpair = renderIncomingRequest();
  unpair.confirmRequest.mockRejectedValue(new Error('database or disk is full'));
  await runPendingTimers();

  await pressConfirm();

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing has changed/);
});

it('closes when the request is withdrawn before the first layout', async () => {
  const unpair = renderIncomingRequest();

  act(() => unpair.state.set({ status: 'sealed' }));
  await runPendingTimers();

  expect(screen.queryByText('Confirm ending')).toBeNull();
});
