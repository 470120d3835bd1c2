import { requireNativeModule } from 'expo';
import type { ImageRef } from 'expo-image-manipulator';

interface AndroidMediaModule {
  /** Composites `image` over white, in place. */
  flattenTransparency(image: ImageRef): Promise<void>;
  /** True while a telephone or internet call is ringing or in progress. */
  isCallActive(): boolean;
  addListener(eventName: 'onAudioBecomingNoisy', listener: () => void): { remove(): void };
}

/** Implemented in modules/sotto-media, for Android only. */
export function getAndroidMediaModule(): AndroidMediaModule {
  return requireNativeModule<AndroidMediaModule>('SottoMedia');
}
