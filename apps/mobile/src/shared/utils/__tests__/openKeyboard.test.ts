import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { openKeyboard } from '../openKeyboard';

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardController: { setFocusTo: jest.fn() },
}));

function createInput({ isFocused }: { isFocused: boolean }) {
  const focus = jest.fn();
  return { input: { isFocused: () => isFocused, focus } as unknown as TextInput, focus };
}

it('focuses an input that is not focused', () => {
  const { input, focus } = createInput({ isFocused: false });

  openKeyboard(input);

  expect(focus).toHaveBeenCalledTimes(1);
});

it('reopens the keyboard for an input that is still focused', () => {
  const { input } = createInput({ isFocused: true });

  openKeyboard(input);

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});
