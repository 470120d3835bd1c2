import { View } from 'react-native';

import { AppText, Card, Icon, SealLogo } from '@/shared/components';
import { useConversation, useDateFormat, usePeerName } from '@/shared/hooks';

import { styles } from './styles/PairingSummaryCard.styles';

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function PairingSummaryCard({ onPress }: { onPress: () => void }) {
  const { pairing } = useConversation();
  const { midSentencePeerName } = usePeerName();
  const dateFormat = useDateFormat(DATE_OPTIONS);
  const title = `You and ${midSentencePeerName}`;
  const subtitle = `Sealed on ${dateFormat.format(pairing.sealedAt)}`;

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
