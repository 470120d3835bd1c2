import { expect, test } from './support/fixtures';
import {
  CODE_LIFETIME_MS,
  COMPARISON_TIMEOUT_MS,
  createCode,
  enterCode,
  readCode,
  SHARED_SECRET,
  submitSecret,
  UNREGISTERED_CODE,
} from './support/pairingSteps';
import type { Phone } from './support/Phone';

function getHeading(phone: Phone, name: string) {
  return phone.page.getByRole('heading', { name, exact: true });
}

/** Polls on every frame, because a locator assertion can miss a value that lasts one second. */
async function readInitialCountdown(phone: Phone) {
  const textHandle = await phone.page.waitForFunction(
    () => document.querySelector('[role="timer"]')?.textContent,
  );
  return textHandle.jsonValue();
}

async function expectFieldWords(phone: Phone, expectedWords: string[]) {
  for (const [index, word] of expectedWords.entries()) {
    await expect(phone.getField(`Word ${index + 1}`)).toHaveValue(word);
  }
}

test.describe('showing a code', () => {
  let initiator: Phone;

  test.beforeEach(async ({ createPhone }) => {
    initiator = await createPhone('initiator');
    await initiator.pressButton('Begin');
  });

  test('acceptance 1: Create code shows six words and a 10:00 countdown', async () => {
    const initialCountdown = readInitialCountdown(initiator);

    await initiator.pressButton('Create code');

    expect(await initialCountdown).toContain('10:00');
    await expect(initiator.page.getByTestId('code-word')).toHaveCount(6);
  });

  test('replaces an expired code with a new one', async ({ relay }) => {
    const expiredWords = await createCode(initiator);
    await relay.advanceClock(CODE_LIFETIME_MS);
    await initiator.advanceClock(CODE_LIFETIME_MS);
    await expect(getHeading(initiator, 'Code expired')).toBeVisible();

    await initiator.pressButton('Get a new code');

    expect(await readCode(initiator)).not.toEqual(expiredWords);
  });

  test('cancels the code on back navigation', async ({ createPhone }) => {
    const words = await createCode(initiator);
    const joiner = await createPhone('joiner');
    await joiner.pressButton('Begin');

    await initiator.pressButton('Back');
    await enterCode(joiner, words);

    await expect(joiner.page.getByRole('alert')).toContainText('Code expired');
  });
});

test.describe('entering a code', () => {
  let joiner: Phone;

  test.beforeEach(async ({ createPhone }) => {
    joiner = await createPhone('joiner');
    await joiner.pressButton('Begin');
    await joiner.pressButton('Enter code');
    await expect(joiner.getField('Word 1')).toBeFocused();
  });

  test('fills all six fields from a formatted code pasted into one', async () => {
    await joiner.getField('Word 4').focus();

    await joiner.page.keyboard.insertText('1. Lantern,\n2. VELVET\n3) orbit, Maple\ncanyon lemon.');

    await expectFieldWords(joiner, UNREGISTERED_CODE);
  });

  test('advances one field for each word typed with spaces', async () => {
    await joiner.page.keyboard.type(UNREGISTERED_CODE.join(' '));

    await expectFieldWords(joiner, UNREGISTERED_CODE);
  });

  test('advances one field for each word ended with return', async () => {
    await joiner.page.keyboard.type('lante\nvelvet\norbit', { delay: 20 });

    await expectFieldWords(joiner, ['lantern', 'velvet', 'orbit', '']);
  });

  test('returns to Pair Choice after typed words are discarded', async () => {
    await joiner.page.keyboard.type('lantern');

    await joiner.pressButton('Back');
    await joiner.pressButton('Discard');

    await expect(joiner.getButton('Create code')).toBeVisible();
  });

  test('completes a word from a suggestion', async () => {
    await joiner.page.keyboard.type('lant');

    await joiner.pressButton('lantern');

    await expectFieldWords(joiner, ['lantern']);
    await expect(joiner.getField('Word 2')).toBeFocused();
  });

  test('focuses the previous field on backspace in an empty field', async () => {
    await joiner.page.keyboard.type('lantern');

    await joiner.page.keyboard.press('Backspace');

    await expect(joiner.getField('Word 1')).toBeFocused();
  });

  test('names a word that is not in the list', async () => {
    await joiner.page.keyboard.type('lanturn');

    await expect(joiner.page.getByRole('alert')).toContainText("“lanturn” isn't in the word list");
  });

  test('keeps the words after a refused join', async () => {
    await joiner.getField('Word 1').fill(UNREGISTERED_CODE.join(' '));

    await joiner.pressButton('Join');

    await expect(joiner.page.getByRole('alert')).toContainText("This code wasn't found");
    await expectFieldWords(joiner, UNREGISTERED_CODE);
  });
});

test.describe('with two joined phones', () => {
  test('acceptance 2: matching secrets seal both phones with identical fingerprints', async ({
    joinedPhones: { initiator, joiner },
  }) => {
    await submitSecret(initiator, SHARED_SECRET);
    await submitSecret(joiner, SHARED_SECRET);

    await expect(getHeading(initiator, 'Sealed')).toBeVisible();
    await expect(getHeading(joiner, 'Sealed')).toBeVisible();
    const fingerprint = await initiator.page.getByTestId('fingerprint').innerText();
    expect(fingerprint).toMatch(/^[0-9A-Z]{4} [0-9A-Z]{4}$/);
    await expect(joiner.page.getByTestId('fingerprint')).toHaveText(fingerprint);
  });

  test('acceptance 3: different secrets return both phones to Pair Choice with no pairing', async ({
    joinedPhones: { initiator, joiner },
  }) => {
    await submitSecret(initiator, SHARED_SECRET);
    await submitSecret(joiner, 'river stone 43');

    for (const phone of [initiator, joiner]) {
      await expect(getHeading(phone, "Secrets didn't match")).toBeVisible();
      await phone.pressButton('Start over');
      await expect(phone.getButton('Create code')).toBeVisible();
      expect(await phone.queryDatabase('SELECT * FROM pairing')).toEqual([]);
    }
  });

  test('acceptance 4: a third phone is told that the code is in use', async ({
    joinedPhones: { words },
    createPhone,
  }) => {
    const thirdPhone = await createPhone('third');
    await thirdPhone.pressButton('Begin');

    await enterCode(thirdPhone, words);

    await expect(thirdPhone.page.getByRole('alert')).toContainText('This code is already in use');
  });

  test('reports a confirmed cancellation to the peer', async ({
    joinedPhones: { initiator, joiner },
  }) => {
    await initiator.pressButton('Back');
    await initiator.pressButton('Stop pairing');

    await expect(getHeading(joiner, 'Pairing was cancelled')).toBeVisible();
  });

  test('reports a timeout when the peer submits no secret', async ({
    joinedPhones: { initiator, joiner },
  }) => {
    await submitSecret(initiator, SHARED_SECRET);
    await expect(getHeading(initiator, 'Comparing…')).toBeVisible();

    await initiator.advanceClock(COMPARISON_TIMEOUT_MS);

    await expect(getHeading(initiator, 'Time ran out')).toBeVisible();
    await expect(getHeading(joiner, 'Time ran out')).toBeVisible();
  });
});
