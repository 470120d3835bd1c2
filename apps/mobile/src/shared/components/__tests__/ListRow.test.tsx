import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { ListRow } from '../ListRow';

describe('ListRow', () => {
  it('includes the value in the accessible name of a link', () => {
    renderWithProviders(<ListRow icon="key" label="Passcode" value="On" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Passcode, On');
  });

  it('passes the new value of a switch to onToggle', () => {
    const onToggle = jest.fn();
    renderWithProviders(<ListRow icon="key" label="Lock" isOn={false} onToggle={onToggle} />);

    // Testing Library's role query does not recognise AndroidSwitch.
    fireEvent(screen.getByLabelText('Lock'), 'valueChange', true);

    expect(onToggle).toHaveBeenCalledWith(true);
  });
});
