import { expect } from '@playwright/test';

import type { HistoryMessage } from './createPairedStorage';
import type { Phone } from './Phone';

const SCROLL_STEPS = { up: -500, down: 500 };

/** The full stop keeps "Old 1." from matching "Old 10.". */
export function buildTexts(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}.`);
}

export function buildHistory(messageCount: number): HistoryMessage[] {
  return buildTexts('Old', messageCount).map((text) => ({ sender: 'initiator', text }));
}

export async function scrollToMessage(
  phone: Phone,
  text: string,
  direction: keyof typeof SCROLL_STEPS,
) {
  await phone.page.getByTestId('message-list').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, SCROLL_STEPS[direction]);
    await expect(phone.getMessageRow(text)).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
}
