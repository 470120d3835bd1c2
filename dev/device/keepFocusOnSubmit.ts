/**
 * react-native-web ignores `submitBehavior="submit"` and calls `blur()` in a timeout after Enter.
 * This disables that one call, so a field keeps the focus as it does on the phone.
 */
export function keepFocusOnSubmit({ key, target }: KeyboardEvent): void {
  if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
  target.blur = () => Reflect.deleteProperty(target, 'blur');
}
