import type { WritableAtom } from 'nanostores';

import type { AppVisibility } from '@/platform';

/** As on iOS, the app is `inactive` while a system prompt covers it. This one lasts one task. */
export async function showSystemPrompt(visibility: WritableAtom<AppVisibility>): Promise<void> {
  if (visibility.get() === 'active') visibility.set('inactive');
  await new Promise((resolve) => setTimeout(resolve));
  if (visibility.get() === 'inactive') visibility.set('active');
}
