import type { Page, Route } from '@playwright/test';

const CHUNK_URL = /\/v1\/attachments\/[^/]+\/chunks\/(\d+)$/;

/** Stalls a page's chunk uploads and downloads. Its other traffic is not affected. */
export class ChunkInterceptor {
  private firstStalledIndex = Infinity;
  private isRouted = false;
  private readonly stalledRoutes: Route[] = [];

  constructor(private readonly page: Page) {}

  async stallChunks(fromIndex: number): Promise<void> {
    this.firstStalledIndex = fromIndex;
    if (this.isRouted) return;
    this.isRouted = true;
    await this.page.route(CHUNK_URL, (route) => this.handleRoute(route));
  }

  async resumeChunks(): Promise<void> {
    this.firstStalledIndex = Infinity;
    await Promise.all(this.stalledRoutes.splice(0).map((route) => route.continue()));
  }

  private async handleRoute(route: Route): Promise<void> {
    const chunkIndex = Number(CHUNK_URL.exec(route.request().url())?.[1]);
    if (chunkIndex >= this.firstStalledIndex) this.stalledRoutes.push(route);
    else await route.continue();
  }
}
