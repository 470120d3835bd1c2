import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/**
 * Focuses `input` and opens the keyboard. Android's back button closes the keyboard but leaves the
 * input focused, and `focus()` does nothing for a focused input.
 */
export function openKeyboard(input: TextInput | null): void {
  if (input?.isFocused()) KeyboardController.setFocusTo('current');
  else input?.focus();
}
