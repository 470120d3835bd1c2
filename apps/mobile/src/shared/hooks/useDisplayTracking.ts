import { useStore } from '@nanostores/react';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import type { Message } from '@/services';

import { useAppService } from './useAppService';
import { useConversation } from './useConversation';

/** Starts the disappearing timers of `messages` while the screen is focused and the app is active. */
export function useDisplayTracking(messages: Message[]): void {
  const { disappearing } = useConversation();
  const isAppActive = useStore(useAppService().visibility) === 'active';
  const isFocused = useIsFocused();

  useEffect(() => {
    // After a failed write, the timers start at the next display.
    if (isAppActive && isFocused) disappearing.markDisplayed(messages).catch(noop);
  }, [disappearing, isAppActive, isFocused, messages]);
}
