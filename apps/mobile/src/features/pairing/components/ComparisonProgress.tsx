import { View } from 'react-native';

import { Notice, Screen } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { ConnectionNotice } from './ConnectionNotice';
import { CountdownBadge } from './CountdownBadge';
import { RingPair } from './RingPair';
import { StepHeader } from './StepHeader';
import { styles } from './styles/ComparisonProgress.styles';

const PHASES = {
  waiting: {
    title: 'Comparing…',
    description: 'Waiting for your person to type the shared secret. Keep Sotto open.',
    ringPosition: 'apart',
  },
  comparing: {
    title: 'Comparing…',
    description: 'Both phones are checking for a match, without revealing either secret.',
    ringPosition: 'touching',
  },
  saving: {
    title: 'Almost sealed',
    description: 'Your secrets match. Only one step is left on this phone.',
    ringPosition: 'interlocked',
  },
} as const;

const SAVE_FAILURE_NOTICE = {
  title: "Your pairing isn't saved yet",
  message: 'Free up some space and Sotto will finish by itself.',
};

interface ComparisonProgressProps {
  /** When the wait for the peer's secret times out; null once both secrets are submitted. */
  peerSecretExpiresAt: number | null;
  /** The secrets matched, and the write of the pairing is being retried. */
  hasSaveFailed: boolean;
  onBack: () => void;
}

export function ComparisonProgress({
  peerSecretExpiresAt,
  hasSaveFailed,
  onBack,
}: ComparisonProgressProps) {
  const { isNarrow } = useLayoutSize();
  const isPeerPending = peerSecretExpiresAt !== null;
  const comparisonPhase = isPeerPending ? PHASES.waiting : PHASES.comparing;
  const { title, description, ringPosition } = hasSaveFailed ? PHASES.saving : comparisonPhase;
  useAnnouncement(description);

  return (
    <Screen
      onBack={onBack}
      footer={
        hasSaveFailed ? <Notice tone="danger" {...SAVE_FAILURE_NOTICE} /> : <ConnectionNotice />
      }
    >
      <StepHeader step={3} title={title} description={description} />
      <View style={styles.illustration}>
        <RingPair
          ringSize={isNarrow ? 104 : 128}
          position={ringPosition}
          isPeerPending={isPeerPending}
          isDrifting
        />
        <View style={styles.countdown}>
          {isPeerPending && <CountdownBadge expiresAt={peerSecretExpiresAt} />}
        </View>
      </View>
    </Screen>
  );
}
