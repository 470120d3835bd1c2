import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { Card, FeatureRow, Screen } from '@/shared/components';

import { ConnectionNotice } from '../components/ConnectionNotice';
import { RingPair } from '../components/RingPair';
import { StepHeader } from '../components/StepHeader';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { styles } from './styles/PairChoiceScreen.styles';

export function PairChoiceScreen({ navigation }: RootScreenProps<'PairChoice'>) {
  const { isShort } = useLayoutSize();
  const cardStyle = isShort && styles.compactCard;

  return (
    <Screen>
      <View style={isShort ? styles.compactSpacer : styles.topBarSpacer} />
      <StepHeader
        step={1}
        title="Pair with your person"
        description="Be together or on a call. One of you creates a code, the other enters it."
      />
      <View style={styles.illustration}>
        <RingPair ringSize={isShort ? 96 : 128} position="interlocked" isPeerPending />
      </View>
      <ConnectionNotice />
      <View style={styles.choices}>
        <Card label="Create code" style={cardStyle} onPress={() => navigation.navigate('ShowCode')}>
          <FeatureRow
            icon="sparkles-outline"
            tone="primary"
            title="Create code"
            description="Read six words aloud."
            hasChevron
          />
        </Card>
        <Card label="Enter code" style={cardStyle} onPress={() => navigation.navigate('EnterCode')}>
          <FeatureRow
            icon="keypad-outline"
            tone="secondary"
            title="Enter code"
            description="Type what you hear."
            hasChevron
          />
        </Card>
      </View>
    </Screen>
  );
}
