import { expect, test } from './support/fixtures';

// One worker runs both tests, so the demo conversation is built once.
test.describe.configure({ mode: 'default' });

test('both demo phones hold every kind of message', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();

  for (const phone of [theo, mira]) {
    const rows = await phone.queryDatabase('SELECT DISTINCT kind FROM messages ORDER BY kind');
    expect(rows.flat()).toEqual(['deleted', 'notice', 'photo', 'text', 'video', 'voice']);
  }
});

test('new demo phones receive nothing that earlier ones sent', async ({ createDemoPhones }) => {
  const earlierPhones = await createDemoPhones();
  await earlierPhones.mira.kill();
  await earlierPhones.theo.sendText('Stale');
  const sql = "SELECT id FROM messages WHERE status = 'sent'";
  await expect.poll(() => earlierPhones.theo.queryDatabase(sql)).toHaveLength(1);
  await earlierPhones.theo.kill();

  const { theo, mira } = await createDemoPhones();
  await theo.sendText('Current');

  await expect(mira.getMessageRow('Current')).toBeVisible();
  await expect(mira.getMessageRow('Stale')).toBeHidden();
});
