import {
  applyCodeInput,
  findWordSuggestions,
  isCompleteCode,
  isInvalidWord,
  parseCodeWords,
} from '../codeInput';

const CODE = ['lantern', 'velvet', 'orbit', 'maple', 'canyon', 'lemon'];

function buildFields(...leadingWords: string[]): string[] {
  return CODE.map((_, index) => leadingWords[index] ?? '');
}

describe('parseCodeWords', () => {
  it.each([
    ['uppercase letters', 'Lantern VELVET Orbit Maple Canyon Lemon'],
    ['commas', 'lantern, velvet,orbit, maple, canyon, lemon.'],
    ['numbering', '1. lantern 2) velvet 3 orbit 4maple 5: canyon #6 lemon'],
    ['line breaks', 'lantern\nvelvet\r\norbit\n\nmaple\tcanyon\u00a0lemon\n'],
    ['quotes and hyphens', '“lantern-velvet-orbit-maple-canyon-lemon”'],
  ])('parses a code with %s', (_description, text) => {
    expect(parseCodeWords(text)).toEqual(CODE);
  });

  it('keeps non-ASCII letters so that the word can be reported', () => {
    expect(parseCodeWords('Érable')).toEqual(['érable']);
  });
});

describe('isCompleteCode', () => {
  it('accepts six listed words', () => {
    expect(isCompleteCode(CODE)).toBe(true);
  });

  it('rejects a code with an unlisted word', () => {
    expect(isCompleteCode([...CODE.slice(1), 'zzzz'])).toBe(false);
  });
});

describe('findWordSuggestions', () => {
  it('returns the listed words with the prefix', () => {
    expect(findWordSuggestions('lante')).toEqual(['lantern']);
  });

  it('returns at most four words', () => {
    expect(findWordSuggestions('m')).toHaveLength(4);
  });

  it.each(['', 'lantern', 'zzzz'])('returns nothing for "%s"', (prefix) => {
    expect(findWordSuggestions(prefix)).toEqual([]);
  });
});

describe('isInvalidWord', () => {
  it('allows the prefix of a listed word in the focused field', () => {
    expect(isInvalidWord('lan', true)).toBe(false);
  });

  it('reports a prefix in an unfocused field', () => {
    expect(isInvalidWord('lan', false)).toBe(true);
  });

  it('reports text in the focused field that no listed word starts with', () => {
    expect(isInvalidWord('lanx', true)).toBe(true);
  });
});

describe('applyCodeInput', () => {
  it('keeps the focus on an incomplete word', () => {
    const result = applyCodeInput(buildFields(), 0, 'lan');

    expect(result).toEqual({ ok: true, words: buildFields('lan'), focusIndex: 0 });
  });

  it('advances after a listed word', () => {
    const result = applyCodeInput(buildFields('lanter'), 0, 'lantern');

    expect(result).toEqual({ ok: true, words: buildFields('lantern'), focusIndex: 1 });
  });

  it('advances on a space without completing an ambiguous prefix', () => {
    const result = applyCodeInput(buildFields('ma'), 0, 'ma ');

    expect(result).toEqual({ ok: true, words: buildFields('ma'), focusIndex: 1 });
  });

  it('completes a unique prefix on a space', () => {
    const result = applyCodeInput(buildFields('lante'), 0, 'lante ');

    expect(result).toMatchObject({ words: buildFields('lantern') });
  });

  it('ignores a space in an empty field', () => {
    const result = applyCodeInput(buildFields('lantern'), 1, ' ');

    expect(result).toEqual({ ok: true, words: buildFields('lantern'), focusIndex: 1 });
  });

  it('skips completed fields after a correction', () => {
    const result = applyCodeInput(buildFields('lanter', 'velvet', 'orbit'), 0, 'lantern');

    expect(result).toMatchObject({ focusIndex: 3 });
  });

  it.each([0, 3, 5])('fills every field from six words pasted at index %i', (index) => {
    const result = applyCodeInput(buildFields(), index, CODE.join(' '));

    expect(result).toMatchObject({ words: CODE });
  });

  it('discards the existing text of the field that a code is appended to', () => {
    const result = applyCodeInput(buildFields('ma'), 0, `ma${CODE.join(' ')}`);

    expect(result).toMatchObject({ words: CODE });
  });

  it('keeps the first word of a code that replaces its own prefix', () => {
    const result = applyCodeInput(buildFields('lan'), 0, CODE.join(' '));

    expect(result).toMatchObject({ words: CODE });
  });

  it('fills from the current field when fewer than six words are pasted', () => {
    const result = applyCodeInput(buildFields('lantern'), 1, 'velvet orbit');

    expect(result).toMatchObject({ words: buildFields('lantern', 'velvet', 'orbit') });
  });

  it('rejects more words than there are fields', () => {
    const result = applyCodeInput(buildFields(), 0, `${CODE.join(' ')} mango`);

    expect(result).toEqual({ ok: false, error: 'tooManyWords' });
  });
});
