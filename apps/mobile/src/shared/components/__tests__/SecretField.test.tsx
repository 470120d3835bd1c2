import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { SecretField } from '../SecretField';

describe('SecretField', () => {
  it('masks its value by default', () => {
    renderWithProviders(<SecretField label="Secret" />);

    expect(screen.getByLabelText('Secret')).toHaveProp('secureTextEntry', true);
  });

  it('reveals its value when the toggle is pressed', async () => {
    renderWithProviders(<SecretField label="Secret" />);

    await userEvent.press(screen.getByRole('button', { name: 'Show secret' }));

    expect(screen.getByLabelText('Secret')).toHaveProp('secureTextEntry', false);
  });

  it('keeps autocorrection off while revealed', async () => {
    renderWithProviders(<SecretField label="Secret" />);

    await userEvent.press(screen.getByRole('button', { name: 'Show secret' }));

    expect(screen.getByLabelText('Secret')).toHaveProp('autoCorrect', false);
  });

  it('replaces the hint with the error message', () => {
    renderWithProviders(<SecretField label="Secret" hint="8 or more" errorMessage="Too short" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Too short');
    expect(screen.queryByText('8 or more')).not.toBeOnTheScreen();
  });

  it('announces a new error message to the screen reader', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    renderWithProviders(<SecretField label="Confirm" />);

    screen.rerender(<SecretField label="Confirm" errorMessage="These differ" />);

    expect(announce).toHaveBeenLastCalledWith('These differ');
  });
});
