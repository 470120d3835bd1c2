import { createContext } from 'react';

import type { VoicePlayer } from '../player/VoicePlayer';

export const VoicePlayerContext = createContext<VoicePlayer | null>(null);
