import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { focusInput } from '../focusInput';

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardController: { setFocusTo: jest.fn() },
}));

function createInput({ isFocused }: { isFocused: boolean }) {
  const focus = jest.fn();
  return { input: { isFocused: () => isFocused, focus } as unknown as TextInput, focus };
}

it('focuses an input that is not focused', () => {
  const { input, focus } = createInput({ isFocused: false });

  focusInput(input);

  expect(focus).toHaveBeenCalledTimes(1);
});

it('reopens the keyboard for an input that is still focused', () => {
  const { input } = createInput({ isFocused: true });

  focusInput(input);

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});
