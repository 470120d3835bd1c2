import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { useToast } from '../../hooks/useToast';
import { Button } from '../Button';

function ToastTrigger() {
  const { showErrorToast } = useToast();
  return <Button label="Save" onPress={() => showErrorToast('Not saved')} />;
}

function triggerToast() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

describe('ToastProvider', () => {
  it('displays the message as an alert', () => {
    renderWithProviders(<ToastTrigger />);

    triggerToast();

    expect(screen.getByRole('alert', { name: 'Not saved' })).toBeOnTheScreen();
  });

  it('removes the toast after five seconds', () => {
    renderWithProviders(<ToastTrigger />);
    triggerToast();

    advanceTime(5000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('restarts the timeout when the same message repeats', () => {
    renderWithProviders(<ToastTrigger />);
    triggerToast();
    advanceTime(4000);

    triggerToast();
    advanceTime(4000);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});
