import { noop } from 'es-toolkit';
import { Platform } from 'react-native';

import type { AudioOutputMonitor } from '../monitors';
import { getAndroidMediaModule } from './androidMediaModule';

export const audioOutputMonitor: AudioOutputMonitor = {
  onHeadphonesDisconnected(listener) {
    if (Platform.OS !== 'android') return noop;
    const subscription = getAndroidMediaModule().addListener('onAudioBecomingNoisy', listener);
    return () => subscription.remove();
  },
};
