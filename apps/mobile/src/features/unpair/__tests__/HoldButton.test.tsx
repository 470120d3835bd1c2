import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { HoldButton } from '../components/HoldButton';

const CONFIRMATION = { title: 'Erase?', message: 'There is no undo.', confirmLabel: 'Erase' };

function renderHoldButton() {
  const onComplete = jest.fn();
  renderWithProviders(
    <HoldButton label="Hold" confirmation={CONFIRMATION} onComplete={onComplete} />,
  );
  return { button: screen.getByRole('button', { name: 'Hold' }), onComplete };
}

it.each(['accessibilityTap', 'accessibilityAction'])(
  'completes without a hold after %s and a confirmation',
  (eventName) => {
    const { button, onComplete } = renderHoldButton();

    fireEvent(button, eventName);
    fireEvent.press(screen.getByRole('button', { name: 'Erase' }));

    expect(onComplete).toHaveBeenCalledTimes(1);
  },
);

it('does not complete when the confirmation is cancelled', () => {
  const { button, onComplete } = renderHoldButton();

  fireEvent(button, 'accessibilityTap');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onComplete).not.toHaveBeenCalled();
});
