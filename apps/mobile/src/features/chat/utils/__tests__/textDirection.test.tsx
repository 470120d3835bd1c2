import { splitByDirection } from '../textDirection';

it.each([
  ['Hello', 'ltr'],
  ['你好', 'ltr'],
  ['12:30!', 'ltr'],
  ['They said مرحبا', 'ltr'],
  ['مرحبا Mira', 'rtl'],
  ['שלום', 'rtl'],
  ['😍 3 مرحبا', 'rtl'],
  ['12:30\nمرحبا', 'rtl'],
])('takes the direction of %j from its first letter', (text, direction) => {
  expect(splitByDirection(text)).toEqual([{ text, direction }]);
});

it('starts a block at each line that changes the direction', () => {
  expect(splitByDirection('One\nTwo\nمرحبا\n123\nThree')).toEqual([
    { text: 'One\nTwo', direction: 'ltr' },
    { text: 'مرحبا\n123', direction: 'rtl' },
    { text: 'Three', direction: 'ltr' },
  ]);
});
