import { getInitial } from '../getInitial';

it.each([
  ['mira', 'M'],
  ['e\u0301lodie', 'É'],
  ['小明', '小'],
  ['👩🏽‍🚀 Mira', '👩🏽‍🚀'],
  ['🇵🇹', '🇵🇹'],
])('returns the initial of %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
