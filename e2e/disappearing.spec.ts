import { expect, test } from './support/fixtures';
import { sendPickedFiles } from './support/mediaSteps';
import type { Phone } from './support/Phone';
import { arrangeHourTimer, chooseSetting } from './support/settingsSteps';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function getHourNotice(phone: Phone) {
  return phone.page.getByText('set new messages to disappear after 1 hour');
}

async function waitForTimerStart(phone: Phone): Promise<void> {
  const sql = 'SELECT id FROM messages WHERE expires_at IS NOT NULL';
  await expect.poll(() => phone.queryDatabase(sql)).toHaveLength(1);
}

async function expireMessage(phone: Phone): Promise<void> {
  await waitForTimerStart(phone);
  await phone.advanceClock(HOUR_MS);
}

test('both phones show who set the timer', async ({ pairedPhones: { initiator, joiner } }) => {
  await chooseSetting(initiator, 'Disappearing messages', '1 hour');

  await expect(getHourNotice(initiator)).toContainText('You ');
  await expect(getHourNotice(joiner)).toContainText('Your person ');
  await joiner.pressButton('Settings');
  await expect(joiner.getButton('Disappearing messages, 1 hour')).toBeVisible();
});

test('only later messages disappear', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    history: [{ sender: 'joiner', text: 'Earlier' }],
  });
  await chooseSetting(initiator, 'Disappearing messages', '1 hour');
  await expect(getHourNotice(joiner)).toBeVisible();
  await joiner.sendText('Later');

  for (const phone of [initiator, joiner]) {
    await expireMessage(phone);

    await expect(phone.getMessageRow('Later')).toBeHidden();
    await expect(phone.getMessageRow('Earlier')).toBeVisible();
  }
});

test.describe('with a timer of 1 hour', () => {
  let initiator: Phone;
  let joiner: Phone;

  test.beforeEach(async ({ createPairedPhones }) => {
    ({ initiator, joiner } = await createPairedPhones({ arrange: arrangeHourTimer }));
    await expect(getHourNotice(joiner)).toBeVisible();
  });

  test('the recipient’s timer starts at first display', async () => {
    await joiner.pressButton('Settings');
    await initiator.sendText('Secret');
    await waitForTimerStart(initiator);
    await joiner.advanceClock(2 * HOUR_MS);

    await joiner.pressButton('Back');
    await waitForTimerStart(joiner);

    await joiner.advanceClock(55 * MINUTE_MS);
    await expect(joiner.getMessageRow('Secret')).toBeVisible();
    await joiner.advanceClock(5 * MINUTE_MS);
    await expect(joiner.getMessageRow('Secret')).toBeHidden();
  });

  test('a photo’s files are deleted with it', async () => {
    await sendPickedFiles(initiator, ['sunset']);
    await waitForTimerStart(initiator);

    for (const phone of [initiator, joiner]) {
      expect(await phone.listPrivateFiles()).not.toEqual([]);
      await expireMessage(phone);

      await expect.poll(() => phone.listPrivateFiles()).toEqual([]);
      await expect.poll(() => phone.listTemporaryFiles()).toEqual([]);
    }
  });
});
