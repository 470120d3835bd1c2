import { MAX_TEXT_LENGTH } from '@/services';

import type { RelayProcess } from '../integration/support/relayProcess';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const OFFLINE_BANNER = 'Offline — messages will send when connected';
const ENVELOPE_LIFETIME_MS = 30 * 24 * 60 * 60_000;

function getStatusIcon(phone: Phone, text: string) {
  return phone.getMessageRow(text).getByRole('img');
}

async function countRoomEnvelopes(relay: RelayProcess, phone: Phone): Promise<number> {
  const [roomId] = (await phone.queryDatabase('SELECT room_id FROM pairing')).flat();
  const rows = await relay.queryDatabase('SELECT id FROM envelopes WHERE room_id = $1', [roomId]);
  return rows.length;
}

test('acceptance 5: text sent to an offline phone is delivered when it reconnects', async ({
  relay,
  pairedPhones: { initiator, joiner },
}) => {
  await joiner.setAirplaneMode(true);
  await initiator.sendText('hi');
  await expect(getStatusIcon(initiator, 'hi')).toHaveAccessibleName('Sent');
  expect(await countRoomEnvelopes(relay, initiator)).toBe(1);

  await joiner.setAirplaneMode(false);

  await expect(joiner.getMessageRow('hi')).toBeVisible();
  await expect(getStatusIcon(initiator, 'hi')).toHaveAccessibleName('Delivered');
  expect(await countRoomEnvelopes(relay, initiator)).toBe(0);
});

test('acceptance 12: text sent in airplane mode stays queued until the phone reconnects', async ({
  pairedPhones: { initiator, joiner },
}) => {
  await joiner.kill();
  await initiator.setAirplaneMode(true);
  await initiator.sendText('On the ferry');
  await expect(initiator.page.getByText(OFFLINE_BANNER, { exact: true })).toBeVisible();
  await expect(getStatusIcon(initiator, 'On the ferry')).toHaveAccessibleName('Queued');

  await initiator.setAirplaneMode(false);

  await expect(getStatusIcon(initiator, 'On the ferry')).toHaveAccessibleName('Sent');
  await expect(initiator.page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('a draft survives a relaunch', async ({ pairedPhone: phone }) => {
  await phone.getField('Message').fill('First line\nand a second');

  await phone.relaunch();

  await expect(phone.getField('Message')).toHaveValue('First line\nand a second');
});

test('text at the length limit is delivered', async ({ pairedPhones: { initiator, joiner } }) => {
  const text = 'a'.repeat(MAX_TEXT_LENGTH);

  await initiator.sendText(text);

  await expect(joiner.messageRows).toContainText([text]);
});

test('text one character over the limit stays in the composer with an explanation', async ({
  pairedPhone: phone,
}) => {
  const text = 'a'.repeat(MAX_TEXT_LENGTH + 1);

  await phone.getField('Message').fill(text);

  await expect(phone.page.getByRole('alert')).toContainText('1 character too long');
  await expect(phone.getButton('Send')).toBeDisabled();
  await expect(phone.getField('Message')).toHaveValue(text);
});

test('text that cannot be stored stays in the composer with an explanation', async ({
  pairedPhone: phone,
}) => {
  await phone.getField('Message').fill('Keep this');
  await phone.setFault('isDiskFull', true);

  await phone.pressButton('Send');

  await expect(phone.page.getByRole('alert')).toContainText("This message couldn't be saved");
  await expect(phone.getField('Message')).toHaveValue('Keep this');
  await expect(phone.messageRows).toHaveCount(0);
});

test('an expired message shows as failed, and retrying delivers it', async ({
  relay,
  pairedPhones: { initiator, joiner },
}) => {
  await joiner.setAirplaneMode(true);
  await initiator.sendText('Still there?');
  await expect(getStatusIcon(initiator, 'Still there?')).toHaveAccessibleName('Sent');
  await relay.advanceClock(ENVELOPE_LIFETIME_MS + 1);
  await expect(getStatusIcon(initiator, 'Still there?')).toHaveAccessibleName('Failed');
  await joiner.setAirplaneMode(false);

  await initiator.pressButton('Not delivered. Retry');

  await expect(joiner.getMessageRow('Still there?')).toBeVisible();
  await expect(getStatusIcon(initiator, 'Still there?')).toHaveAccessibleName('Delivered');
});
