import type { ColorSchemeName } from 'react-native';

/** Stands in for `Appearance.setColorScheme`, which react-native-web does not implement. */
export function setDocumentColorScheme(colorScheme: ColorSchemeName): void {
  document.documentElement.style.colorScheme =
    colorScheme === 'unspecified' ? 'light dark' : colorScheme;
}
