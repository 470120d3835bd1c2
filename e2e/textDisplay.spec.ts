import type { Locator } from '@playwright/test';

import { getBubble, openMessageMenu, selectMessageAction } from './support/actionSteps';
import { expect, test } from './support/fixtures';
import { sendPickedFiles } from './support/mediaSteps';
import { arrangeHourTimer, setNickname } from './support/settingsSteps';

/** True if any line of `text` intersects the footer of `row`. */
async function isFooterOverlapping(row: Locator, text: string): Promise<boolean> {
  const footerBox = await row.getByTestId('message-footer').boundingBox();
  if (!footerBox) throw new Error(`the row of "${text}" has no visible footer`);
  return row
    .getByText(text, { exact: true })
    .evaluate(
      (element, { x, y }) =>
        [...element.getClientRects()].some((line) => line.right > x && line.bottom > y + 1),
      footerBox,
    );
}

test.describe('a link', () => {
  let url: string;

  test.beforeEach(({ relay }) => {
    url = `${relay.url}/timetable`;
  });

  test('opens without the punctuation after it', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await initiator.sendText(`The ferry (${url}).`);
    const pagePromise = joiner.page.context().waitForEvent('page');

    await joiner.page.getByRole('link').click();

    const openedPage = await pagePromise;
    await expect(openedPage).toHaveURL(url);
    await openedPage.close();
  });

  test('is not requested by either phone', async ({ pairedPhones: { initiator, joiner } }) => {
    await initiator.sendText(`${url}/unopened`);

    await expect(joiner.page.getByRole('link')).toBeVisible();
    const requests = [...(await initiator.page.requests()), ...(await joiner.page.requests())];
    expect(requests.map((request) => request.url())).not.toContain(`${url}/unopened`);
  });

  test('works in a caption', async ({ pairedPhone: phone }) => {
    await sendPickedFiles(phone, ['sunset'], `From ${url}`);

    await expect(phone.page.getByRole('link')).toHaveText(url);
  });

  test('opens the message menu on a long press', async ({ pairedPhone: phone }) => {
    await phone.sendText(url);

    await openMessageMenu(phone.page.getByRole('link'));

    await expect(phone.page.getByRole('menuitem', { name: 'Copy' })).toBeVisible();
    expect(phone.page.context().pages()).toHaveLength(1);
  });
});

test('only messages of up to three emoji are large', async ({
  pairedPhones: { initiator, joiner },
}) => {
  await initiator.sendText('👨‍👩‍👧🇵🇹👍🏽');
  await initiator.sendText('😂😂😂😂');

  await expect(joiner.page.getByText('👨‍👩‍👧🇵🇹👍🏽')).toHaveCSS('font-size', '48px');
  await expect(joiner.page.getByText('😂😂😂😂')).toHaveCSS('font-size', '16px');
});

test('each line of a mixed message has its own direction', async ({
  pairedPhones: { initiator, joiner },
}) => {
  await initiator.sendText('The sign says:\nأهلا بكم في Tanger!');

  await expect(joiner.page.getByText('The sign says:')).toHaveCSS('direction', 'ltr');
  await expect(joiner.page.getByText('أهلا بكم')).toHaveCSS('direction', 'rtl');
  await expect(joiner.page.getByText('أهلا بكم')).toHaveCSS('text-align', 'right');
});

test('a footer with marks never covers the text', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    viewport: { width: 320, height: 568 },
    arrange: arrangeHourTimer,
  });

  for (const text of ['See you soon', 'أراك عند البحر غدا', 'They said שלום']) {
    await initiator.sendText(text);
    await selectMessageAction(getBubble(joiner, text), 'Star');

    const row = joiner.getMessageRow(text);
    await expect(row.getByRole('img', { name: /Starred|Disappearing message/ })).toHaveCount(2);
    await expect.poll(() => isFooterOverlapping(row, text), text).toBe(false);
  }
});

test('the header shows the nickname’s initial', async ({ pairedPhone: phone }) => {
  await setNickname(phone, 'mira');

  await expect(phone.page.getByTestId('peer-avatar')).toHaveText('M');
});
