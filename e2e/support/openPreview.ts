import type { Page } from '@playwright/test';

const METRO_SOCKET_PATH = /\/(hot|message)(\?|$)/;

export async function openPreview(page: Page, query: Record<string, string>): Promise<void> {
  // When PREVIEW_URL is a running Metro, an edit must not reload the page during a test.
  await page.routeWebSocket(METRO_SOCKET_PATH, () => {});
  const url = new URL(`/?${new URLSearchParams(query).toString()}`, process.env.PREVIEW_URL);
  await page.goto(url.toString());
}
