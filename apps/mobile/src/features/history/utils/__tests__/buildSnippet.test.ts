import { buildSnippet } from '../buildSnippet';

/** Returns the snippet of `text` with each of `matches` in brackets. */
function formatSnippet(text: string, ...matches: string[]): string {
  const ranges = matches.map((match) => {
    const start = text.indexOf(match);
    return { start, end: start + match.length };
  });
  return buildSnippet(text, ranges)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('buildSnippet', () => {
  it('marks every match', () => {
    expect(formatSnippet('the ferry at noon', 'ferry', 'noon')).toBe('the [ferry] at [noon]');
  });

  it('starts at a word shortly before a distant match', () => {
    const text = 'We walked along the harbour for hours and then missed the ferry home';

    expect(formatSnippet(text, 'ferry')).toBe('…then missed the [ferry] home');
  });

  it('keeps six characters of context in a script without spaces', () => {
    expect(formatSnippet(`${'好'.repeat(30)}海边`, '海边')).toBe('…好好好好好好[海边]');
  });

  it('does not split a surrogate pair', () => {
    expect(formatSnippet(`${'🌊'.repeat(30)}!sea`, 'sea')).toBe('…🌊🌊🌊🌊🌊![sea]');
  });

  it('replaces line breaks with one space', () => {
    expect(formatSnippet('milk\n\n\neggs', 'eggs')).toBe('milk [eggs]');
  });
});
