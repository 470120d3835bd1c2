import { finishErase, waitForRelayCleanup, type ClientPair } from '../integration/support';
import { ANSWER_TIMEOUT_MS, waitForUnpairStatus } from '../integration/unpair/helpers';
import type { HistoryMessage } from './support/createPairedStorage';
import { expect, test } from './support/fixtures';
import { PASSCODE, setPasscode, submitPasscode, submitWrongPasscodes } from './support/lockSteps';
import type { Phone } from './support/Phone';
import {
  arrangeUnpairRequest,
  completeHold,
  HOLD_TO_END,
  HOLD_TO_ERASE,
  openUnpair,
  requestUnpair,
  startHold,
} from './support/unpairSteps';

const PENDING_BANNER = 'You asked to end the pairing';

const HISTORY: HistoryMessage[] = [
  { sender: 'initiator', text: 'Did you make the ferry?' },
  { sender: 'joiner', text: 'Only just' },
];

function getHeading(phone: Phone, name: string) {
  return phone.page.getByRole('heading', { name, exact: true });
}

async function expectErased(phone: Phone) {
  await expect(phone.getButton('Begin')).toBeVisible();
  await expect.poll(() => phone.readStorageKeys()).toEqual([]);
}

test('acceptance 11: a confirmed request erases both phones', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({ history: HISTORY });
  await requestUnpair(initiator);

  await Promise.all([
    getHeading(initiator, 'Your pairing has ended').waitFor(),
    getHeading(joiner, 'Your pairing has ended').waitFor(),
    joiner.pressButton('Confirm ending'),
  ]);

  await expectErased(initiator);
  await expectErased(joiner);
});

test('the explanation counts the messages', async ({ createPairedPhone }) => {
  const initiator = await createPairedPhone('initiator', { history: HISTORY });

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

test.describe('the incoming sheet', () => {
  let joiner: Phone;

  test.beforeEach(async ({ createPairedPhone }) => {
    joiner = await createPairedPhone('joiner', { arrange: arrangeUnpairRequest });
  });

  test('ignores back, a backdrop tap and a swipe', async () => {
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

  test('does not focus its confirm button', async () => {
    await joiner.getButton('Decline').click({ trial: true });

    await expect(joiner.getButton('Confirm ending')).not.toBeFocused();
  });
});

test('a declined request leaves both histories, with a notice', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    history: HISTORY,
    arrange: arrangeUnpairRequest,
  });
  await initiator.pressButton(PENDING_BANNER);

  await joiner.pressButton('Decline');

  await expect(getHeading(initiator, 'Your person declined')).toBeVisible();
  await initiator.pressButton('Back to chat');
  await expect(initiator.page.getByText('Your person declined to end the pairing')).toBeVisible();
  await expect(joiner.page.getByText('You declined to end the pairing')).toBeVisible();
  await expect(initiator.messageRows).toHaveCount(2);
  await expect(joiner.messageRows).toHaveCount(2);
});

test('a withdrawal through the chat banner closes the incoming sheet', async ({
  createPairedPhones,
}) => {
  const { initiator, joiner } = await createPairedPhones({ arrange: arrangeUnpairRequest });
  await expect(joiner.getButton('Confirm ending')).toBeVisible();

  await initiator.pressButton(PENDING_BANNER);
  await initiator.pressButton('Withdraw request');

  await expect(getHeading(initiator, 'Request withdrawn')).toBeVisible();
  await expect(joiner.getButton('Confirm ending')).toBeHidden();
  await expect(joiner.page.getByText('Your person withdrew the request')).toBeVisible();
});

test.describe('simultaneous requests', () => {
  /** The joiner's request is queued offline, so the two cross when its app launches. */
  async function arrangeCrossingRequests({ initiator, joiner }: ClientPair) {
    await joiner.goOffline();
    await joiner.conversation.unpair.requestUnpair();
    await initiator.conversation.unpair.requestUnpair();
  }

  test('one confirmation erases both phones', async ({ createPairedPhones }) => {
    const { initiator, joiner } = await createPairedPhones({ arrange: arrangeCrossingRequests });
    await expect(initiator.getButton('Confirm ending')).toBeVisible();

    await joiner.pressButton('Confirm ending');

    await expectErased(initiator);
    await expectErased(joiner);
  });

  test('one decline clears both requests', async ({ pairedPhones: { initiator, joiner } }) => {
    const phones = [initiator, joiner];
    await Promise.all(phones.map((phone) => phone.setAirplaneMode(true)));
    await Promise.all(phones.map(requestUnpair));
    await Promise.all(phones.map((phone) => phone.setAirplaneMode(false)));
    await expect(initiator.getButton('Confirm ending')).toBeVisible();

    await joiner.pressButton('Decline');

    for (const phone of phones) {
      await expect(phone.getButton('Confirm ending')).toBeHidden();
      await expect(phone.page.getByText("You're still paired")).toBeVisible();
    }
  });
});

test('the requester can erase alone after seven days', async ({ createPairedPhone }) => {
  const initiator = await createPairedPhone('initiator', { arrange: arrangeUnpairRequest });
  await initiator.pressButton(PENDING_BANNER);
  await initiator.advanceClock(ANSWER_TIMEOUT_MS);

  await completeHold(initiator, HOLD_TO_ERASE);

  await expectErased(initiator);
});

test.describe('the requester erased alone while the app was closed', () => {
  let joiner: Phone;

  async function arrangeOneSidedErase({ initiator, joiner }: ClientPair) {
    await joiner.goOffline();
    await initiator.conversation.unpair.requestUnpair();
    initiator.device.clock.advance(ANSWER_TIMEOUT_MS);
    await initiator.conversation.unpair.eraseAlone();
    await finishErase(initiator);
    await waitForRelayCleanup(initiator);
  }

  test.beforeEach(async ({ createPairedPhone }) => {
    joiner = await createPairedPhone('joiner', { history: HISTORY, arrange: arrangeOneSidedErase });
  });

  test('the notice lets the user keep reading', async () => {
    await joiner.pressButton('Keep reading');

    await expect(getHeading(joiner, 'Your person has ended the pairing')).toBeHidden();
    await expect(joiner.page.getByText('This pairing has ended')).toBeVisible();
    await expect(joiner.messageRows).toHaveCount(2);
    await expect(joiner.getField('Message')).toBeHidden();
  });

  test('the notice lets the user erase their copy', async () => {
    await joiner.pressButton('Erase my copy');

    await expectErased(joiner);
  });
});

test.describe('the other phone has erased itself', () => {
  async function arrangePeerDeletion({ initiator, joiner }: ClientPair) {
    await joiner.app.lock.setPasscode(PASSCODE);
    await joiner.relaunch();
    await joiner.app.eraseAndStartOver();
    await waitForUnpairStatus(initiator, 'peerDeleted');
  }

  test('the history becomes read-only', async ({ createPairedPhones }) => {
    const { initiator, joiner } = await createPairedPhones({ history: HISTORY });
    await setPasscode(joiner);
    await joiner.relaunch();

    await submitWrongPasscodes(joiner, 9);
    await submitPasscode(joiner, 'wrong passcode');

    await expect(initiator.page.getByText("Your person's phone is no longer paired")).toBeVisible();
    await expect(initiator.messageRows).toHaveCount(2);
    await expect(initiator.getField('Message')).toBeHidden();
  });

  test('ending the pairing erases without waiting', async ({ createPairedPhone }) => {
    const initiator = await createPairedPhone('initiator', { arrange: arrangePeerDeletion });
    await initiator.pressButton('End pairing');

    await completeHold(initiator, HOLD_TO_ERASE);

    await expectErased(initiator);
  });
});
