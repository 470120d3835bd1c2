import { expect, test as baseTest, type PairedPhones } from './support/fixtures';
import { setPasscode, submitPasscode, submitWrongPasscodes } from './support/lockSteps';
import type { Phone } from './support/Phone';
import {
  completeHold,
  HOLD_TO_END,
  HOLD_TO_ERASE,
  openUnpair,
  requestUnpair,
  startHold,
} from './support/unpairSteps';

const DAY_MS = 24 * 60 * 60_000;

const test = baseTest.extend({
  pairedPhones: async ({ createPairedPhones }, provide) => {
    const phones = await createPairedPhones({
      history: [
        { sender: 'initiator', text: 'Did you make the ferry?' },
        { sender: 'joiner', text: 'Only just' },
      ],
    });
    await provide(phones);
  },
});

function getHeading(phone: Phone, name: string) {
  return phone.page.getByRole('heading', { name, exact: true });
}

/** The joiner's app is closed throughout, and is launched at the end. */
async function eraseInitiatorAlone({ initiator, joiner }: PairedPhones) {
  await joiner.kill();
  await requestUnpair(initiator);
  await initiator.advanceClock(7 * DAY_MS);
  await completeHold(initiator, HOLD_TO_ERASE);
  await expectErased(initiator);
  await joiner.relaunch();
}

async function expectErased(phone: Phone) {
  await expect(phone.getButton('Begin')).toBeVisible();
  await expect.poll(() => phone.readStorageKeys()).toEqual([]);
}

test('acceptance 11: a confirmed request erases both phones', async ({ pairedPhones }) => {
  const { initiator, joiner } = pairedPhones;
  await requestUnpair(initiator);

  await Promise.all([
    getHeading(initiator, 'Your pairing has ended').waitFor(),
    getHeading(joiner, 'Your pairing has ended').waitFor(),
    joiner.pressButton('Confirm ending'),
  ]);

  await expectErased(initiator);
  await expectErased(joiner);
});

test('the explanation counts the messages', async ({ pairedPhones: { initiator } }) => {
  await openUnpair(initiator);

  await expect(initiator.page.getByText('2 messages')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`an early release sends no request (motion: ${reducedMotion})`, async ({
    createPairedPhones,
  }) => {
    const { initiator, joiner } = await createPairedPhones({ reducedMotion });
    await openUnpair(initiator);

    await startHold(initiator, HOLD_TO_END);
    await initiator.page.getByText('Keep holding…').waitFor();
    await initiator.page.mouse.up();

    await expect(initiator.getButton(HOLD_TO_END)).toContainText(HOLD_TO_END);
    // Envelopes arrive in order, so a request would precede this message.
    await initiator.pressButton('Keep our conversation');
    await initiator.sendText('Still here');
    await expect(joiner.getMessageRow('Still here')).toBeVisible();
    await expect(joiner.getButton('Confirm ending')).toBeHidden();
  });
}

test('the incoming sheet ignores back, a backdrop tap and a swipe', async ({ pairedPhones }) => {
  const { initiator, joiner } = pairedPhones;
  await requestUnpair(initiator);
  await getHeading(joiner, 'Your person wants to end the pairing').hover();

  await joiner.page.mouse.down();
  await joiner.page.mouse.move(195, 840, { steps: 8 });
  await joiner.page.mouse.up();
  await joiner.page.mouse.click(195, 100);
  await joiner.page.keyboard.press('Escape');

  // A trial click waits until the button is at rest and can receive the press.
  await joiner.getButton('Decline').click({ trial: true });
  await expect(joiner.getButton('Decline')).toBeInViewport({ ratio: 1 });
});

test('the incoming sheet does not focus its confirm button', async ({ pairedPhones }) => {
  const { initiator, joiner } = pairedPhones;

  await requestUnpair(initiator);

  await joiner.getButton('Decline').click({ trial: true });
  await expect(joiner.getButton('Confirm ending')).not.toBeFocused();
});

test('a declined request leaves both histories, with a notice', async ({ pairedPhones }) => {
  const { initiator, joiner } = pairedPhones;
  await requestUnpair(initiator);

  await joiner.pressButton('Decline');

  await expect(getHeading(initiator, 'Your person declined')).toBeVisible();
  await initiator.pressButton('Back to chat');
  await expect(initiator.page.getByText('Your person declined to end the pairing')).toBeVisible();
  await expect(joiner.page.getByText('You declined to end the pairing')).toBeVisible();
  await expect(initiator.messageRows).toHaveCount(2);
  await expect(joiner.messageRows).toHaveCount(2);
});

test('a withdrawal through the chat banner closes the incoming sheet', async ({ pairedPhones }) => {
  const { initiator, joiner } = pairedPhones;
  await requestUnpair(initiator);
  await expect(joiner.getButton('Confirm ending')).toBeVisible();
  await initiator.pressButton('Back to chat');

  await initiator.pressButton('You asked to end the pairing');
  await initiator.pressButton('Withdraw request');

  await expect(getHeading(initiator, 'Request withdrawn')).toBeVisible();
  await expect(joiner.getButton('Confirm ending')).toBeHidden();
  await expect(joiner.page.getByText('Your person withdrew the request')).toBeVisible();
});

test.describe('simultaneous requests', () => {
  test.beforeEach(async ({ pairedPhones: { initiator, joiner } }) => {
    const phones = [initiator, joiner];
    await Promise.all(phones.map((phone) => phone.setAirplaneMode(true)));
    await Promise.all(phones.map(requestUnpair));
    await Promise.all(phones.map((phone) => phone.setAirplaneMode(false)));
    await Promise.all(phones.map((phone) => phone.getButton('Confirm ending').waitFor()));
  });

  test('one confirmation erases both phones', async ({ pairedPhones: { initiator, joiner } }) => {
    await joiner.pressButton('Confirm ending');

    await expectErased(initiator);
    await expectErased(joiner);
  });

  test('one decline clears both requests', async ({ pairedPhones: { initiator, joiner } }) => {
    await joiner.pressButton('Decline');

    for (const phone of [initiator, joiner]) {
      await expect(phone.getButton('Confirm ending')).toBeHidden();
      await expect(phone.page.getByText("You're still paired")).toBeVisible();
    }
  });
});

test.describe('one-sided erase', () => {
  test('the peer is told on its next connection, and can keep reading', async ({
    pairedPhones,
  }) => {
    const { joiner } = pairedPhones;
    await eraseInitiatorAlone(pairedPhones);

    await joiner.pressButton('Keep reading');

    await expect(getHeading(joiner, 'Your person has ended the pairing')).toBeHidden();
    await expect(joiner.page.getByText('This pairing has ended')).toBeVisible();
    await expect(joiner.messageRows).toHaveCount(2);
    await expect(joiner.getField('Message')).toBeHidden();
  });

  test('the peer can erase its copy from the notice', async ({ pairedPhones }) => {
    await eraseInitiatorAlone(pairedPhones);

    await pairedPhones.joiner.pressButton('Erase my copy');

    await expectErased(pairedPhones.joiner);
  });
});

test.describe('the other phone has erased itself', () => {
  test.beforeEach(async ({ pairedPhones: { joiner } }) => {
    await setPasscode(joiner);
    await joiner.relaunch();
    await submitWrongPasscodes(joiner, 9);
    await submitPasscode(joiner, 'wrong passcode');
  });

  test('the history becomes read-only', async ({ pairedPhones: { initiator } }) => {
    await expect(initiator.page.getByText("Your person's phone is no longer paired")).toBeVisible();
    await expect(initiator.messageRows).toHaveCount(2);
    await expect(initiator.getField('Message')).toBeHidden();
  });

  test('ending the pairing erases without waiting', async ({ pairedPhones: { initiator } }) => {
    await initiator.pressButton('End pairing');

    await completeHold(initiator, HOLD_TO_ERASE);

    await expectErased(initiator);
  });
});
