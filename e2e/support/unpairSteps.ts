import type { ClientPair } from '../../integration/support';
import { waitForUnpairStatus } from '../../integration/unpair/helpers';
import type { Phone } from './Phone';

export const HOLD_TO_END = 'Hold to end pairing';
export const HOLD_TO_ERASE = 'Hold to erase my copy';

/** An `arrange` option that leaves the initiator's request unanswered. */
export async function arrangeUnpairRequest({ initiator, joiner }: ClientPair): Promise<void> {
  await initiator.conversation.unpair.requestUnpair();
  await waitForUnpairStatus(joiner, 'incoming');
}

/** Starts at Chat. */
export async function openUnpair(phone: Phone): Promise<void> {
  await phone.pressButton('Settings');
  await phone.pressButton('End pairing');
}

/** Leaves the pointer down. */
export async function startHold(phone: Phone, buttonName: string): Promise<void> {
  await phone.getButton(buttonName).hover();
  await phone.page.mouse.down();
}

export async function completeHold(phone: Phone, buttonName: string): Promise<void> {
  await startHold(phone, buttonName);
  await phone.getButton(buttonName).waitFor({ state: 'hidden' });
  await phone.page.mouse.up();
}

/** Starts at Chat and ends at Unpair, with the request pending. */
export async function requestUnpair(phone: Phone): Promise<void> {
  await openUnpair(phone);
  await completeHold(phone, HOLD_TO_END);
}
