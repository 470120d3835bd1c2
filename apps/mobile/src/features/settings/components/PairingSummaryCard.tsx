import { format } from 'date-fns/format';
import { View } from 'react-native';

import { AppText, Card, Icon, SealLogo } from '@/shared/components';
import { useConversation, usePeerName } from '@/shared/hooks';

import { styles } from './styles/PairingSummaryCard.styles';

export function PairingSummaryCard({ onPress }: { onPress: () => void }) {
  const { pairing } = useConversation();
  const { midSentencePeerName } = usePeerName();
  const title = `You and ${midSentencePeerName}`;
  const subtitle = `Sealed on ${format(pairing.sealedAt, 'd MMMM yyyy')}`;

  return (
    <Card label={`${title}. ${subtitle}. Edit nickname`} onPress={onPress} style={styles.container}>
      <SealLogo size={54} />
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}
