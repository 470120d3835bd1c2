import type { Browser, BrowserContextOptions, Page, ViewportSize } from '@playwright/test';

import { openPreview } from './openPreview';

export interface PhoneOptions extends Pick<BrowserContextOptions, 'colorScheme' | 'reducedMotion'> {
  viewport?: ViewportSize;
}

type ProjectOptions = Pick<BrowserContextOptions, 'deviceScaleFactor' | 'reducedMotion'>;

const DEFAULT_VIEWPORT = { width: 390, height: 844 };

interface PoolEntry {
  page: Page;
  /** Reanimated reads this setting once, when the bundle loads. */
  reducedMotion: PhoneOptions['reducedMotion'];
  isAcquired: boolean;
}

/** Keeps device pages loaded between a worker's tests, since a load costs more than most tests. */
export class DevicePagePool {
  private readonly entries: PoolEntry[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly relayUrl: string,
    private readonly projectOptions: ProjectOptions,
  ) {}

  /** Returns a page on which the app is not running. */
  async acquirePage({
    viewport = DEFAULT_VIEWPORT,
    colorScheme = 'light',
    reducedMotion = this.projectOptions.reducedMotion,
  }: PhoneOptions = {}): Promise<Page> {
    const entry = this.entries.find(
      (entry) =>
        !entry.isAcquired && !entry.page.isClosed() && entry.reducedMotion === reducedMotion,
    );
    if (!entry) return this.loadPage({ viewport, colorScheme, reducedMotion });

    entry.isAcquired = true;
    await entry.page.setViewportSize(viewport);
    await entry.page.emulateMedia({ colorScheme, reducedMotion });
    return entry.page;
  }

  /** Returns a loaded page without keeping it, for work that does not involve its device's state. */
  async getIdlePage(options: PhoneOptions): Promise<Page> {
    const page = await this.acquirePage(options);
    for (const entry of this.entries) {
      if (entry.page === page) entry.isAcquired = false;
    }
    return page;
  }

  /** Kills the app on every acquired page, and makes the page available again. */
  async releasePages(): Promise<void> {
    for (const entry of this.entries) {
      if (!entry.isAcquired || entry.page.isClosed()) continue;
      await entry.page.evaluate(() => window.deviceControls.device.kill());
      await entry.page.unrouteAll();
      entry.page.removeAllListeners('pageerror');
      entry.isAcquired = false;
    }
  }

  private async loadPage(options: PhoneOptions): Promise<Page> {
    // Each page has a browser context of its own, so the device name need not be unique.
    const page = await this.browser.newPage({
      ...options,
      deviceScaleFactor: this.projectOptions.deviceScaleFactor,
    });
    await openPreview(page, { device: 'test', launch: 'manual', relay: this.relayUrl });
    if (!(await page.evaluate(() => 'deviceControls' in window))) {
      const pageErrors = await page.pageErrors();
      throw new Error(
        `the bundle at ${page.url()} failed to build or run\n${pageErrors.join('\n')}`,
      );
    }
    this.entries.push({ page, reducedMotion: options.reducedMotion, isAcquired: true });
    return page;
  }
}
