import { range } from 'es-toolkit';
import { useEffect } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { PAIRING_CODE_WORD_COUNT } from '@/services';
import { Button, Screen } from '@/shared/components';
import { useWakeLock } from '@/shared/hooks';

import { CodeStatus } from '../components/CodeStatus';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { ExpiredCodeIllustration } from '../components/ExpiredCodeIllustration';
import { StepHeader } from '../components/StepHeader';
import { WordCard } from '../components/WordCard';
import { WordGrid } from '../components/WordGrid';
import { useCancelPairingOnLeave } from '../hooks/useCancelPairingOnLeave';
import { usePairing } from '../hooks/usePairing';

const ACTIVE_HEADER = {
  title: 'Read these aloud',
  description: 'Your person types them in this order. The code works once.',
};
const EXPIRED_HEADER = {
  title: 'Code expired',
  description: "A code lasts ten minutes. Get a new one when you're both ready.",
};

export function ShowCodeScreen({ navigation }: RootScreenProps<'ShowCode'>) {
  const { pairing, state, connectionStatus } = usePairing();
  const isExpired = state.status === 'codeExpired';
  const words = state.status === 'waiting' ? state.words : [];

  useEffect(() => pairing.createCode(), [pairing]);
  useCancelPairingOnLeave();
  useWakeLock(state.status === 'waiting');

  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={
        <>
          {isExpired && <Button label="Get a new code" onPress={() => pairing.createCode()} />}
          <Button
            variant="text"
            label="Enter a code instead"
            onPress={() => navigation.replace('EnterCode')}
          />
        </>
      }
    >
      <StepHeader step={1} {...(isExpired ? EXPIRED_HEADER : ACTIVE_HEADER)} />
      {isExpired ? (
        <ExpiredCodeIllustration />
      ) : (
        <>
          <WordGrid>
            {range(PAIRING_CODE_WORD_COUNT).map((index) => (
              <WordCard key={index} index={index} word={words[index]} />
            ))}
          </WordGrid>
          <CodeStatus state={state} isConnected={connectionStatus === 'connected'} />
        </>
      )}
      <ConnectionNotice />
    </Screen>
  );
}
