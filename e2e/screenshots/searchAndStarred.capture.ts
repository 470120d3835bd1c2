import { expect, test } from './fixtures';
import { captureState } from './captureState';

test('search', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();

  await theo.pressButton('Search');
  await expect(theo.page.getByRole('heading', { name: 'Search your messages' })).toBeVisible();
  await captureState(theo, 'search/no-query');

  await theo.setFault('isDatabaseStalled', true);
  await theo.getField('Search messages').fill('the');
  await expect(theo.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(theo, 'search/loading');

  await theo.setFault('isDatabaseStalled', false);
  await expect(theo.page.getByTestId('history-row').first()).toBeVisible();
  await captureState(theo, 'search/results');

  await theo.getField('Search messages').fill('passport');
  await expect(theo.page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await captureState(theo, 'search/no-results');
});

test('starred messages', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  const unstarButtons = theo.getButton('Unstar');

  await theo.pressButton('Settings');
  await theo.setFault('isDatabaseStalled', true);
  await theo.pressButton('Starred messages');
  await captureState(theo, 'starred/loading');

  await theo.queryDatabase('ALTER TABLE messages RENAME TO renamed_messages');
  await theo.setFault('isDatabaseStalled', false);
  await expect(theo.getButton('Try again')).toBeVisible();
  await captureState(theo, 'starred/load-failed');

  await theo.queryDatabase('ALTER TABLE renamed_messages RENAME TO messages');
  await theo.pressButton('Try again');
  await expect(unstarButtons).toHaveCount(3);
  await captureState(theo, 'starred/list');

  for (const remainingCount of [2, 1, 0]) {
    await unstarButtons.first().click();
    await expect(unstarButtons).toHaveCount(remainingCount);
  }
  await captureState(theo, 'starred/empty');
});
