import { hasLinks, splitByLinks } from '../textSegments';

function findUrls(text: string): string[] {
  return splitByLinks(text).flatMap((segment) => (segment.isLink ? segment.text : []));
}

it('keeps the text around and between links', () => {
  expect(splitByLinks('Try http://a.example or https://b.example!')).toEqual([
    { text: 'Try ', isLink: false },
    { text: 'http://a.example', isLink: true },
    { text: ' or ', isLink: false },
    { text: 'https://b.example', isLink: true },
    { text: '!', isLink: false },
  ]);
});

it.each([
  ['See https://example.com/a.', 'https://example.com/a'],
  ['(see https://example.com/a)', 'https://example.com/a'],
  ['(https://example.com/Ferry_(boat))', 'https://example.com/Ferry_(boat)'],
  ['“https://example.com/?q=1&r=2#top”', 'https://example.com/?q=1&r=2#top'],
  ['Https://Example.com', 'Https://Example.com'],
  ['看https://example.com/a。好的', 'https://example.com/a'],
  ['https://example.com/渡轮', 'https://example.com/渡轮'],
  ['انظر https://example.com/a، نعم', 'https://example.com/a'],
  ['👉https://example.com/a😍', 'https://example.com/a'],
])('finds the link in %s', (text, expectedUrl) => {
  expect(findUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'ftp://example.com',
  'mailto:mira@example.com',
  'tel:5550100',
  'xhttp://example.com',
  '//example.com',
  'example.com',
  'https://',
  'https://...',
])('finds no link in %s', (text) => {
  expect(hasLinks(text)).toBe(false);
});
