import { foldSearchText } from '../searchText';

it.each([
  ['Crème Brûlée', 'creme brulee'],
  ['Tiếng Việt', 'tieng viet'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İstanbul ılık', 'istanbul ilik'],
  ['ΟΔΟΣ', 'οδός'],
  ['Ёлка', 'елка'],
  ['ＡＢＣ１２３', 'abc123'],
  ['أَحْمَد', 'احمد'],
  ['جمـــيل', 'جميل'],
  ['שָׁלוֹם', 'שלום'],
  ['❤️', '\u2764'],
])('folds %s and %s to the same text', (first, second) => {
  expect(foldSearchText(first)).toBe(foldSearchText(second));
});

it.each([
  ['かき', 'かぎ'],
  ['कम', 'काम'],
  ['👍🏻', '👍🏿'],
])('keeps %s and %s distinct', (first, second) => {
  expect(foldSearchText(first)).not.toBe(foldSearchText(second));
});
