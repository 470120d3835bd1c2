import type { Transfer } from '@/features/media';

/** Returns null when no transfer is pending. `fraction` is from 0 to 1. */
export function describeTransfer(status: Transfer['status'], fraction: number): string | null {
  const progress = fraction > 0 ? ` ${Math.floor(fraction * 100)}%` : '…';

  switch (status) {
    case 'uploading':
      return `Sending${progress}`;
    case 'downloading':
      return `Downloading${progress}`;
    case 'paused':
      return 'Download paused';
    case 'storageFull':
      return 'Storage is full. Free some space.';
    case 'downloadFailed':
      return "Couldn't download. Ask for it again.";
    case 'idle':
      return null;
  }
}
