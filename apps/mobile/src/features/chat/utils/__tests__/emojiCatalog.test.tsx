import { applySkinTone, searchEmojis } from '../emojiCatalog';

const MEDIUM_MODIFIER = '\u{1F3FD}';

function buildEntry(emoji: string, toneEnabled = true) {
  return { emoji, toneEnabled, name: '', v: '1.0' };
}

describe('searchEmojis', () => {
  it.each(['pizza', ' Pizza ', 'piz', '🍕'])('finds an emoji by "%s"', (query) => {
    expect(searchEmojis(query)).toMatchObject([{ emoji: '🍕' }]);
  });

  it('matches words in any order', () => {
    expect(searchEmojis('heart broken')).toMatchObject([{ emoji: '💔' }]);
  });

  it('does not match inside a word', () => {
    expect(searchEmojis('izza')).toEqual([]);
  });
});

describe('applySkinTone', () => {
  it.each([
    ['👍', '👍🏽'],
    ['✌️', '✌🏽'],
    ['🏃‍♀️', '🏃🏽‍♀️'],
    ['👩‍❤️‍👨', '👩🏽‍❤️‍👨🏽'],
  ])('converts %s to %s', (emoji, expected) => {
    expect(applySkinTone(buildEntry(emoji), MEDIUM_MODIFIER)).toBe(expected);
  });

  it('leaves an emoji without skin tones unchanged', () => {
    expect(applySkinTone(buildEntry('🍕', false), MEDIUM_MODIFIER)).toBe('🍕');
  });

  it('keeps the variation selector for the default tone', () => {
    expect(applySkinTone(buildEntry('✌️'), '')).toBe('✌️');
  });
});
