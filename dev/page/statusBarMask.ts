const TIME = `<text x="42" y="33" font-family="system-ui, sans-serif" font-size="16" font-weight="600">9:41</text>`;

const CELLULAR = `<path d="M291 32v-2M296 32v-4M301 32v-6.5M306 32v-9" stroke="black" stroke-width="3" stroke-linecap="round"/>`;

const WIFI = `<path d="M316 26a10.5 10.5 0 0 1 14 0M319 29.2a6 6 0 0 1 8 0M322.5 32.2h1" fill="none" stroke="black" stroke-width="2.2" stroke-linecap="round"/>`;

const AIRPLANE = `<path d="M329.5 26.3a1.3 1.3 0 0 1 0 2.6h-4.5l-4.2 6.6h-1.7l2.2-6.6h-4.5l-1.3 1.7h-1.3l.9-3-.9-3h1.3l1.3 1.7h4.5l-2.2-6.6h1.7l4.2 6.6z"/>`;

const BATTERY = `<rect x="338.5" y="22" width="23" height="11.5" rx="3.5" fill="none" stroke="black" opacity=".45"/><rect x="340.5" y="24" width="19" height="7.5" rx="2"/><rect x="363" y="26" width="1.5" height="4" rx=".75" opacity=".45"/>`;

/** Returns the status bar's glyphs as a CSS `mask-image` value. */
export function buildStatusBarMask(isConnected: boolean): string {
  const glyphs = TIME + (isConnected ? CELLULAR + WIFI : AIRPLANE) + BATTERY;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 390 47">${glyphs}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}
