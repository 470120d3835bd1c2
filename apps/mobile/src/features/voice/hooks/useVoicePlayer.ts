import { invariant } from 'es-toolkit';
import { useContext } from 'react';

import { VoicePlayerContext } from '../context/VoicePlayerContext';
import type { VoicePlayer } from '../player/VoicePlayer';

export function useVoicePlayer(): VoicePlayer {
  const voicePlayer = useContext(VoicePlayerContext);
  invariant(voicePlayer, 'useVoicePlayer requires a VoicePlayerProvider ancestor');
  return voicePlayer;
}
