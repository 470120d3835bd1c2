import { newPasscodeSchema } from '../newPasscodeSchema';

function getErrorMessages(passcode: string, confirmation = passcode): string[] {
  const { error } = newPasscodeSchema.safeParse({ secret: passcode, confirmation });
  return error?.issues.map(({ message }) => message) ?? [];
}

it.each([6, 32])('accepts %i characters', (length) => {
  expect(getErrorMessages('a'.repeat(length))).toEqual([]);
});

it('rejects 5 characters', () => {
  expect(getErrorMessages('abc12')).toEqual(['Too short. Use at least 6 characters.']);
});

it('rejects 33 characters', () => {
  expect(getErrorMessages('a'.repeat(33))).toEqual(['Too long. Use at most 32 characters.']);
});

it('counts a surrogate pair as one character', () => {
  expect(getErrorMessages('🔑'.repeat(32))).toEqual([]);
});

it('rejects a confirmation that differs in case', () => {
  expect(getErrorMessages('abc123', 'Abc123')).toEqual(["The two passcodes don't match."]);
});

it('accepts a confirmation that differs only in quote style', () => {
  expect(getErrorMessages("it's ours", 'it’s ours')).toEqual([]);
});
