import { noop } from 'es-toolkit';
import { Image } from 'expo-image';
import { useEffect } from 'react';

/** Drops every decoded image on unmount, so that none outlives a lock or an erase. */
export function useImageCacheCleanup(): void {
  useEffect(() => () => void Image.clearMemoryCache().catch(noop), []);
}
