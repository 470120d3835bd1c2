import { countCharacters, MAX_TEXT_LENGTH } from '@/services';

function describeExcessLength(excessCount: number): string {
  const excess = excessCount === 1 ? '1 character' : `${excessCount.toLocaleString()} characters`;
  return `${excess} too long. Shorten or split it.`;
}

export function validateText(text: string) {
  const characterCount = countCharacters(text.trim());
  const excessCount = characterCount - MAX_TEXT_LENGTH;

  return {
    hasText: characterCount > 0,
    isValid: characterCount > 0 && excessCount <= 0,
    lengthError: excessCount > 0 ? describeExcessLength(excessCount) : null,
  };
}
