import { millisecondsInWeek } from 'date-fns/constants';

import { expect, test } from './fixtures';
import {
  completeHold,
  HOLD_TO_END,
  HOLD_TO_ERASE,
  openUnpair,
  requestUnpair,
  startHold,
} from '../support/unpairSteps';
import { applyVariant, captureState, getScreenshotPath, VARIANTS } from './captureState';

test('explanation, hold and failed save', async ({ createDemoPhones }) => {
  const { theo: phone } = await createDemoPhones();
  await openUnpair(phone);
  await captureState(phone, 'unpair/explanation');

  // With the disk full, a hold that completes sends no request.
  await phone.setFault('isDiskFull', true);
  // A hold ends sooner than `captureState`, so each variant has a hold of its own.
  for (const variant of VARIANTS) {
    await applyVariant(phone.page, variant);
    await startHold(phone, HOLD_TO_END);
    await phone.page.getByText(/Keep holding… [21]/).waitFor();
    await phone.page.screenshot({ path: getScreenshotPath(variant.name, 'unpair/holding') });
    await phone.page.mouse.up();
  }

  await startHold(phone, HOLD_TO_END);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.page.mouse.up();
  await captureState(phone, 'unpair/save-failed');
});

test('declined and withdrawn requests', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();
  await requestUnpair(theo);
  await captureState(theo, 'unpair/pending');
  await mira.getButton('Decline').hover();
  await captureState(mira, 'unpair/incoming');

  await mira.pressButton('Decline');
  await expect(theo.getButton('Withdraw request')).toBeHidden();
  await captureState(theo, 'unpair/declined');

  await theo.pressButton('Back to chat');
  await openUnpair(mira);
  await requestUnpair(theo);
  await expect(mira.getButton('Decline')).toBeVisible();
  await theo.pressButton('Withdraw request');
  await expect(mira.getButton('Decline')).toBeHidden();
  await captureState(theo, 'unpair/withdrawn');
  await captureState(mira, 'unpair/request-closed');
});

test('one-sided erase', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();
  await mira.kill();
  await requestUnpair(theo);
  await theo.advanceClock(millisecondsInWeek);
  await expect(theo.getButton(HOLD_TO_ERASE)).toBeVisible();
  await captureState(theo, 'unpair/one-sided-erase');

  await completeHold(theo, HOLD_TO_ERASE);
  await expect(theo.getButton('Begin')).toBeVisible();
  await mira.relaunch();
  await mira.getButton('Keep reading').hover();
  await captureState(mira, 'unpair/ended-by-peer-sheet');

  await mira.pressButton('Keep reading');
  await openUnpair(mira);
  await captureState(mira, 'unpair/ended-by-peer');
});
