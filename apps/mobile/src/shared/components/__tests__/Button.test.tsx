import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test-support/renderWithProviders';
import { Button } from '../Button';

describe('Button', () => {
  it('calls onPress when pressed', async () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Join" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Join' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each([{ disabled: true }, { isLoading: true }])('ignores a press with %j', async (props) => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Join" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Join' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports itself as busy while loading', () => {
    renderWithProviders(<Button label="Join" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Join' })).toBeBusy();
  });
});
