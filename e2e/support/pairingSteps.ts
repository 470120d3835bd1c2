import { expect } from '@playwright/test';

import type { PhoneScreen } from './PhoneScreen';

export const SHARED_SECRET = 'river stone 42';
export const CODE_LIFETIME_MS = 10 * 60_000;
export const COMPARISON_TIMEOUT_MS = 2 * 60_000;
export const UNREGISTERED_CODE = ['lantern', 'velvet', 'orbit', 'maple', 'canyon', 'lemon'];

/** Starts at Show Code. */
export async function readCode(phone: PhoneScreen): Promise<string[]> {
  const codeWords = phone.root.getByTestId('code-word');
  await expect(codeWords).toHaveCount(6);
  return codeWords.allTextContents();
}

/** Starts at Pair Choice. */
export async function createCode(phone: PhoneScreen): Promise<string[]> {
  await phone.pressButton('Create code');
  return readCode(phone);
}

/** Starts at Pair Choice. */
export async function enterCode(phone: PhoneScreen, words: string[]): Promise<void> {
  await phone.pressButton('Enter code');
  await phone.getField('Word 1').fill(words.join(' '));
  await phone.pressButton('Join');
}

export async function submitSecret(phone: PhoneScreen, secret: string): Promise<void> {
  await phone.getField('Secret').fill(secret);
  await phone.getField('Confirm').fill(secret);
  await phone.pressButton('Compare secrets');
}

/** Takes both phones from Welcome to Shared Secret, and returns the code. */
export async function joinPhones(initiator: PhoneScreen, joiner: PhoneScreen): Promise<string[]> {
  // Steps run one at a time, because two frames of one page share the keyboard and the mouse.
  await initiator.pressButton('Begin');
  await joiner.pressButton('Begin');
  const words = await createCode(initiator);
  await enterCode(joiner, words);
  await expect(initiator.getField('Secret')).toBeVisible();
  await expect(joiner.getField('Secret')).toBeVisible();
  return words;
}

/** Takes both phones from Welcome to Chat. */
export async function pairPhones(initiator: PhoneScreen, joiner: PhoneScreen): Promise<void> {
  await joinPhones(initiator, joiner);
  await submitSecret(initiator, SHARED_SECRET);
  await submitSecret(joiner, SHARED_SECRET);
  for (const phone of [initiator, joiner]) {
    await phone.pressButton('Continue');
    await phone.pressButton('Skip');
    await expect(phone.getField('Message')).toBeVisible();
  }
}
