import { MAX_TEXT_LENGTH } from '@/services';

import { getBubble, selectMessageAction } from '../support/actionSteps';
import { expect, test } from './fixtures';
import { holdRecordButton, startDrag, startLockedRecording } from '../support/voiceSteps';
import { captureState } from './captureState';

test('composer with text', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  const field = theo.getField('Message');
  await captureState(theo, 'composer/empty');

  await field.fill('Things to pack for June:\nthe good camera\nyour blue jumper\nno laptops');
  await captureState(theo, 'composer/several-lines');

  await field.fill(''.padEnd(MAX_TEXT_LENGTH + 12, 'And another thing about that balcony. '));
  await captureState(theo, 'composer/too-long');

  await field.fill('Is that our room?');
  await selectMessageAction(getBubble(theo, 'Landed.'), 'Reply');
  await captureState(theo, 'composer/replying');

  await selectMessageAction(getBubble(theo, 'after dinner'), 'Edit');
  await captureState(theo, 'composer/editing');
});

test('composer with a recording', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  const drag = await holdRecordButton(theo);
  await captureState(theo, 'composer/recording');

  await drag.moveBy({ x: -70 });
  await captureState(theo, 'composer/cancelling');
  await drag.moveBy({ x: -100 });
  await drag.release();
  await expect(theo.page.getByRole('timer')).toBeHidden();

  await startLockedRecording(theo);
  await captureState(theo, 'composer/locked');

  await theo.pressButton('Stop recording');
  await expect(theo.getButton('Play recording')).toBeVisible();
  await captureState(theo, 'composer/review');

  await theo.pressButton('Discard recording');
  await theo.setPermission('microphone', 'denied');
  const deniedDrag = await startDrag(theo.getButton('Record voice note'));
  await expect(theo.getButton('Open Settings')).toBeVisible();
  await deniedDrag.release();
  await captureState(theo, 'composer/microphone-denied');
});
